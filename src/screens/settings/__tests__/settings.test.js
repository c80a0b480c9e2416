import { screen } from '@testing-library/react-native';

import { getButton, pressControl } from '../../../../dev/testing/controls';
import { renderApp } from '../../../../dev/testing/renderApp';
import { seedCalls } from '../../../../dev/testing/seedCalls';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../../constants';

async function renderSettings(options) {
  const app = await renderApp(options);
  if (options?.hasActiveCall) await pressControl('Back');
  await pressControl('Settings');
  return app;
}

test('turning 24-hour time off persists and changes the times of calls', async () => {
  const { restartApp } = await renderSettings({ arrange: seedCalls(['Trauma']) });

  await pressControl('24-hour time', 'switch');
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
    await pressControl('Delete all data');
    return app;
  }

  async function deleteAllData() {
    const app = await requestDeletion();
    await pressControl('Delete everything');
    await app.advanceTime(0);
    return app;
  }

  test('acceptance check 11: History is empty', async () => {
    await deleteAllData();

    await pressControl('Back');
    await pressControl('History');

    expect(screen.getByRole('heading', { name: 'No calls yet' })).toBeOnTheScreen();
  });

  test('acceptance check 11: one blank layout remains', async () => {
    await deleteAllData();

    await pressControl(/^Layouts & Buttons/);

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
    const { readStoredRecords } = await requestDeletion();

    await pressControl('Cancel');

    expect(await readStoredRecords()).toHaveLength(1);
  });

  test('warns that the active call is deleted too', async () => {
    await renderSettings({ hasActiveCall: true });

    await pressControl('Delete all data');

    expect(screen.getByText(/The call in progress is deleted too/)).toBeOnTheScreen();
  });
});
