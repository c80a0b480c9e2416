import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../dev/testing/renderApp';

const TRANSITION_MS = 1000;

/** Presses the topmost phone button of each name in turn. */
export async function pressPhoneButtons(user, ...names) {
  for (const name of names) {
    await user.press(screen.getAllByRole('button', { name }).at(-1));
    await advanceTime(TRANSITION_MS);
  }
}

export function endCallOnPhone(user) {
  return pressPhoneButtons(user, 'End call', 'End call');
}
