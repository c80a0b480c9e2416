import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Appearance, StyleSheet } from 'react-native';

import { renderActiveCall, renderApp } from '../../../dev/testing/renderApp';
import AppText from '../AppText';

test('text that shrinks to fit has no fixed line height', () => {
  render(<AppText adjustsFontSizeToFit>Pulse check</AppText>);

  const style = StyleSheet.flatten(screen.getByText('Pulse check').props.style);

  expect(style.lineHeight).toBeUndefined();
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s theme sets the native color scheme to %s', async (colorScheme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  await renderApp({ settings: { colorScheme } });

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('a touch closes a sheet that never slid in', async () => {
  jest.spyOn(BottomSheet.prototype, 'componentDidMount').mockImplementationOnce(() => {});
  const { user } = await renderActiveCall();
  await user.press(screen.getByRole('button', { name: 'Free text' }));

  fireEvent(screen.getByTestId('sheet-backdrop', { hidden: true }), 'responderRelease');

  expect(screen.getByRole('button', { name: 'End call' })).toBeOnTheScreen();
});

test("VoiceOver's escape gesture closes a sheet", async () => {
  const { user } = await renderActiveCall();
  await user.press(screen.getByRole('button', { name: 'Free text' }));

  fireEvent(screen.getByLabelText('Event'), 'accessibilityEscape');

  expect(screen.getByRole('button', { name: 'End call' })).toBeOnTheScreen();
});
