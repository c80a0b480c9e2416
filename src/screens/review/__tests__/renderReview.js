import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../domain/limits';
import { createRecord } from '../../../domain/review/__tests__/fixtures';

/** Stores an ended call of `entries`, launches the app and opens that call from Home. */
export async function renderReview(entries, { callOptions, ...appOptions } = {}) {
  const record = createRecord(entries, callOptions);
  const app = await renderApp({
    arrange: (stores) => stores.calls.getState().insertRecord(record),
    ...appOptions,
  });
  await pressButtons(/^Scene trauma/);
  return app;
}

/** Presses a control, then waits until a sheet that it closed has gone. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

export async function pressButtons(...names) {
  for (const name of names) await pressControl('button', name);
}

export function typeText(inputLabel, text) {
  fireEvent.changeText(screen.getByLabelText(inputLabel), text);
}

/** Returns the event labels of the rendered timeline rows, in order. */
export function getRowLabels() {
  return screen
    .queryAllByRole('checkbox')
    .map((checkbox) => checkbox.props.accessibilityLabel.replace('Documented: ', ''));
}

export function getRow(label) {
  return screen.getByRole('button', { name: `Edit ${label}` });
}
