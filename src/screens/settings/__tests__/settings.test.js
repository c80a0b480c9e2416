import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../../constants';
import { seedCalls } from '../../history/__tests__/seedCalls';

const getButton = (name) => screen.getByRole('button', { name });

async function renderSettings(options) {
  const app = await renderApp(options);
  if (options?.hasActiveCall) await app.user.press(getButton('Back'));
  await app.user.press(getButton('Settings'));
  return app;
}

test('turning 24-hour time off persists and changes the times of calls', async () => {
  const { user, restartApp } = await renderSettings({ arrange: seedCalls(['Trauma']) });

  await user.press(screen.getByRole('switch', { name: '24-hour time' }));
  await restartApp();

  expect(getButton(/^Trauma/)).toHaveAccessibleName(/Today 2:02 PM/);
});

test.each([
  ['Dark', 'light', DARK_PALETTE],
  ['Light', 'dark', LIGHT_PALETTE],
  ['System', 'dark', LIGHT_PALETTE],
])('the theme %s replaces %s at once', async (name, colorScheme, expectedPalette) => {
  const { user } = await renderSettings({ settings: { colorScheme } });

  await user.press(screen.getByRole('radio', { name }));

  const heading = screen.getByRole('heading', { name: 'Settings' });
  expect(heading).toHaveStyle({ color: expectedPalette.onSurface });
});

test.each([/Do not enter patient-identifiable information/, /does not replace your official/])(
  'Settings shows the statement %p',
  async (statement) => {
    await renderSettings();

    expect(screen.getByText(statement)).toBeOnTheScreen();
  },
);

describe('Delete all data', () => {
  async function requestDeletion() {
    const app = await renderSettings({
      buttons: ['Intubation'],
      drugs: [{ name: 'Ketamine' }],
      arrange(stores) {
        stores.config.getState().addLayout('Interfacility');
        seedCalls([{ label: 'Trauma', eventCount: 2 }])(stores);
      },
    });
    await app.user.press(getButton('Delete all data'));
    return app;
  }

  async function deleteAllData() {
    const app = await requestDeletion();
    await app.user.press(getButton('Delete everything'));
    await app.advanceTime(0);
    return app;
  }

  test('acceptance check 11: History is empty', async () => {
    const { user } = await deleteAllData();

    await user.press(getButton('Back'));
    await user.press(getButton('History'));

    expect(screen.getByRole('heading', { name: 'No calls yet' })).toBeOnTheScreen();
  });

  test('acceptance check 11: one blank layout remains', async () => {
    const { user } = await deleteAllData();

    await user.press(getButton(/^Layouts & Buttons/));

    expect(getButton(/columns/)).toHaveAccessibleName('My layout, 2 columns · no buttons yet');
  });

  test('leaves no user text in storage', async () => {
    const { services } = await deleteAllData();

    const storedText = [...services.storage.values.values()].join();

    expect(storedText).not.toMatch(/Intubation|Ketamine|Interfacility|Trauma|Vitals/);
  });

  test('shows the disclaimer at the next launch', async () => {
    const { restartApp } = await deleteAllData();

    await restartApp();

    expect(getButton('I understand')).toBeOnTheScreen();
  });

  test('keeps the calls on Cancel', async () => {
    const { user, readStoredRecords } = await requestDeletion();

    await user.press(getButton('Cancel'));

    expect(await readStoredRecords()).toHaveLength(1);
  });

  test('warns that the active call is deleted too', async () => {
    const { user } = await renderSettings({ hasActiveCall: true });

    await user.press(getButton('Delete all data'));

    expect(screen.getByText(/The call in progress is deleted too/)).toBeOnTheScreen();
  });
});
