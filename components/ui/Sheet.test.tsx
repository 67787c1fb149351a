import { PortalProvider } from '@gorhom/portal';
import { act, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, DeviceEventEmitter, TextInput } from 'react-native';

import { createI18n } from '@/locales/createI18n';

import { Sheet } from './Sheet';
import { TextField } from './TextField';

const i18n = createI18n('en');

function Providers({ children }: PropsWithChildren) {
  return (
    <I18nextProvider i18n={i18n}>
      <PortalProvider>{children}</PortalProvider>
    </I18nextProvider>
  );
}

function createSheet(title: string, error?: string) {
  return (
    <Sheet key={title} title={title} onClose={() => {}}>
      <TextField label={`${title} field`} error={error} />
    </Sheet>
  );
}

function emitKeyboardEvent(name: string, height: number) {
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height } }));
}

function getBottomPaddings() {
  const views = screen.root.findAll((element) => element.props.style?.[1]?.paddingBottom > 0);
  return views.map((view) => view.props.style[1].paddingBottom);
}

afterEach(() => emitKeyboardEvent('keyboardDidHide', 0));

it('hides a sheet from screen readers while another is open above it', () => {
  render(<>{[createSheet('First'), createSheet('Second')]}</>, { wrapper: Providers });

  expect(screen.queryByRole('heading', { name: 'First' })).toBeNull();
  expect(screen.getByRole('heading', { name: 'Second' })).toBeOnTheScreen();
});

it('exposes a sheet again when the one above it closes', () => {
  render(<>{[createSheet('First'), createSheet('Second')]}</>, { wrapper: Providers });

  screen.rerender(<>{[createSheet('First')]}</>);

  expect(screen.getByRole('heading', { name: 'First' })).toBeOnTheScreen();
});

it('mounts new fields for a sheet that replaces another', () => {
  render(createSheet('First'), { wrapper: Providers });
  const firstInput = screen.UNSAFE_getByType(TextInput).instance;

  screen.rerender(createSheet('Second'));

  expect(screen.UNSAFE_getByType(TextInput).instance === firstInput).toBe(false);
});

it('stays above a keyboard that was already open', () => {
  emitKeyboardEvent('keyboardDidShow', 300);

  render(createSheet('First'), { wrapper: Providers });

  expect(getBottomPaddings()).toContain(300);
});

it('returns to the bottom when the keyboard closes', () => {
  render(createSheet('First'), { wrapper: Providers });
  emitKeyboardEvent('keyboardDidShow', 300);

  emitKeyboardEvent('keyboardDidHide', 0);

  expect(getBottomPaddings()).not.toContain(300);
});

it("announces a field's error", () => {
  render(createSheet('First'), { wrapper: Providers });

  screen.rerender(createSheet('First', 'Required'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'First field: Required',
  );
});
