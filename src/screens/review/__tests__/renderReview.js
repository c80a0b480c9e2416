import { screen } from '@testing-library/react-native';

import { getButton, pressButtons } from '../../../../dev/testing/controls';
import { renderApp } from '../../../../dev/testing/renderApp';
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

/** Returns the event labels of the rendered timeline rows, in order. */
export function getRowLabels() {
  return screen
    .queryAllByRole('checkbox')
    .map((checkbox) => checkbox.props.accessibilityLabel.replace('Documented: ', ''));
}

export function getRow(label) {
  return getButton(`Edit ${label}`);
}
