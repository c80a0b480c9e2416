import { fireEvent, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/domain/limits';
import { advanceTime, user } from './renderApp';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

/** Returns every rendered text that matches `pattern`, in order. */
export function getTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}

/** Presses the control named `name`. A press that follows at once counts as a double tap. */
export function pressControl(name, role = 'button') {
  return user.press(screen.getByRole(role, { name }));
}

/** Presses each button of `names`, and waits DOUBLE_TAP_INTERVAL_MS after each press. */
export async function pressButtons(...names) {
  for (const name of names) {
    await pressControl(name);
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  }
}

/** Replaces the text of the input labeled `label`. */
export function pasteText(label, text) {
  return user.paste(screen.getByLabelText(label), text);
}

/** Operates a button as a screen reader does. Jest cannot perform native drags and swipes. */
export function runAccessibilityAction(name, actionName) {
  fireEvent(getButton(name), 'accessibilityAction', { nativeEvent: { actionName } });
}
