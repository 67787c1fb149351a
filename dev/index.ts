import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { launchApp } from './preview/launchApp';
import { PreviewShell } from './preview/PreviewShell';

/** Narrower windows have no room for the toolbar beside the phone. */
const MIN_SHELL_WIDTH = 720;

if (window.innerWidth >= MIN_SHELL_WIDTH) {
  registerRootComponent(PreviewShell);
  document.body.dataset.launchState = 'launched';
} else {
  void launchApp();
}
