import { fireEvent, screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { renderApp } from '../../../../dev/testing/renderApp';
import { CONFIG_KEY } from '../../../storage/keys';

// Views have no native tag in Jest, so the grid's auto-scroll would warn on every mount.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

export const getButton = (name) => screen.getByRole('button', { name });

/** Opens Layouts & Buttons. Returns the result of renderApp(options), plus readStoredConfig. */
export async function renderLayoutList(options) {
  const app = await renderApp(options);
  await app.user.press(getButton('Settings'));
  await app.user.press(getButton(/^Layouts & Buttons/));

  async function readStoredConfig() {
    await app.advanceTime(0);
    return JSON.parse(app.services.storage.values.get(CONFIG_KEY));
  }

  return { ...app, readStoredConfig };
}

export async function renderLayoutEditor(options) {
  const app = await renderLayoutList(options);
  await app.user.press(getButton(/^My layout/));
  return app;
}

/** Tiles respond to native gestures, so Jest operates them as a screen reader does. */
export function runTileAction(label, actionName) {
  const tile = getButton(new RegExp(`^${label},`));
  fireEvent(tile, 'accessibilityAction', { nativeEvent: { actionName } });
}

export function getTileLabels() {
  const tiles = screen.queryAllByLabelText(/Position \d+ of/);
  return tiles.map((tile) => tile.props['aria-label'].split(',')[0]);
}
