import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../../dev/testing/controls';
import { renderApp } from '../../../../dev/testing/renderApp';

/** Opens Layouts & Buttons. Options go to renderApp. */
export async function renderLayoutList(options) {
  const app = await renderApp(options);
  await pressControl('Settings');
  await pressControl(/^Layouts & Buttons/);
  return app;
}

export async function renderLayoutEditor(options) {
  const app = await renderLayoutList(options);
  await pressControl(/^My layout/);
  return app;
}

export function getTileLabels() {
  const tiles = screen.queryAllByLabelText(/Position \d+ of/);
  return tiles.map((tile) => tile.props['aria-label'].split(',')[0]);
}
