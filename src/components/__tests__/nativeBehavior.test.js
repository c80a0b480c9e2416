import { render, screen } from '@testing-library/react-native';
import { Appearance, StyleSheet } from 'react-native';

import { renderApp } from '../../../dev/testing/renderApp';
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
