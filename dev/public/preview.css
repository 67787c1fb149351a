html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

/* A phone draws neither a focus ring around a text field nor a permanent scroll bar. */
#root :is(input, textarea):not(.toolbar *) {
  outline: none;
}

* {
  scrollbar-width: none;
}

.shell {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  background: light-dark(#eef0f3, #0c0d0e);
  color: light-dark(#11181c, #ecedee);
  color-scheme: light dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.phone {
  flex: none;
  max-height: calc(100vh - 44px);
  border: 10px solid #26292c;
  border-radius: 28px;
  box-shadow: 0 16px 48px #0004;
}

.toolbar {
  display: flex;
  flex-direction: column;
  gap: 20px;
  width: 240px;
  max-height: 100vh;
  overflow: auto;
}

.toolbar h1 {
  margin: 0;
  font-size: 18px;
}

.toolbar fieldset {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 0;
  border: 0;
}

.toolbar legend {
  margin-bottom: 8px;
  padding: 0;
  font-weight: 600;
}

.toolbar label {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}

.toolbar :is(button, select) {
  padding: 6px 10px;
  border: 1px solid light-dark(#c9ced6, #3a3d40);
  border-radius: 6px;
  background: light-dark(#fff, #1f1f1f);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.status {
  margin: auto;
  padding: 24px;
  font:
    16px system-ui,
    sans-serif;
}

.camera {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  background: radial-gradient(#5b5248, #26221e);
  font:
    14px system-ui,
    sans-serif;
}

.camera[data-torch='true'] {
  filter: brightness(1.25);
}

.camera img {
  max-width: 74%;
  max-height: 84%;
  box-shadow: 0 6px 20px #0008;
  rotate: -1deg;
}

.camera button {
  border: 0;
  background: #000a;
  color: #fff;
  font: inherit;
  cursor: pointer;
}

.camera-arrow {
  position: absolute;
  top: calc(50% - 20px);
  width: 40px;
  height: 40px;
  border-radius: 50%;
}

.camera-arrow[data-side='left'] {
  left: 6px;
}

.camera-arrow[data-side='right'] {
  right: 6px;
}

.camera-label {
  display: grid;
  gap: 6px;
  padding: 10px;
  border-radius: 6px;
  background: #fff;
}

.camera-label input {
  width: 124px;
  border: 0;
  background: none;
  color: #11181c;
  font:
    700 20px ui-monospace,
    monospace;
  text-align: center;
}

.camera-label button {
  height: 30px;
  border-radius: 4px;
}
