import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';
import { addControls, DRUGS } from './helpers';

async function openList(options) {
  const app = addControls(await renderApp(options));
  await app.pressControl('Settings');
  await app.pressControl(/^Medication list/);
  const readStoredConfig = () => JSON.parse(app.services.storage.values.get('config'));
  return { ...app, readStoredConfig };
}

test('the list starts empty', async () => {
  await openList();

  expect(screen.getByText('No medications yet')).toBeOnTheScreen();
});

describe('a list of 60 drugs', () => {
  const drugs = Array.from({ length: 60 }, (_, index) => ({ name: `Drug ${index}` }));
  const countRows = () => screen.getAllByText(/^Drug \d+$/).length;

  test('mounts only one screen of rows at first', async () => {
    await openList({ drugs });

    expect(countRows()).toBeLessThan(20);
  });

  test('mounts every row once the screen has opened', async () => {
    const { advanceTime } = await openList({ drugs });

    await advanceTime(300);

    expect(countRows()).toBe(60);
  });
});

test('a new drug is stored with its default units', async () => {
  const app = await openList();

  await app.pressControl('Add medication');
  await app.pasteText('Name', ' Milrinone ');
  await app.pressControl('mcg', 'radio');
  await app.pressControl('mcg/min', 'radio');
  await app.pressAndWait('Save');

  expect(app.readStoredConfig().drugs).toMatchObject([
    { name: 'Milrinone', defaultUnit: 'mcg', defaultRateUnit: 'mcg/min' },
  ]);
});

test('the name of a common drug selects its unit', async () => {
  const app = await openList();

  await app.pressControl('Add medication');
  await app.pasteText('Name', 'fentanyl');

  expect(screen.getByRole('radio', { name: 'mcg' })).toBeChecked();
});

test('a duplicate name is rejected and stays in the input', async () => {
  const app = await openList({ drugs: DRUGS });

  await app.pressControl('Add medication');
  await app.pasteText('Name', 'KETAMINE ');
  await app.pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Ketamine is already in your list.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(/KETAMINE/);
});

test('"None" removes the default rate unit', async () => {
  const app = await openList({ drugs: DRUGS });

  await app.pressControl(/^Fentanyl/);
  await app.pressControl('More… rate units');
  await app.pressControl('None', 'radio');
  await app.pressAndWait('Save');

  expect(screen.getByRole('button', { name: 'Fentanyl, mcg' })).toBeOnTheScreen();
});

test('the editor sets epinephrineDrugId', async () => {
  const app = await openList({ drugs: [{ name: 'Cardiac epi' }] });

  await app.pressControl(/^Cardiac epi/);
  await app.pressControl('Use for Epinephrine in CPR', 'switch');
  await app.pressAndWait('Save');

  const { drugs, settings } = app.readStoredConfig();
  expect(settings.epinephrineDrugId).toBe(drugs[0].id);
});

describe('deleting', () => {
  async function requestDeletion() {
    const app = await openList({
      drugs: [DRUGS[0]],
      buttons: [{ label: 'Pain', drugName: 'Fentanyl' }],
    });
    await app.pressControl(/^Fentanyl/);
    await app.pressAndWait('Delete medication');
    return app;
  }

  test('the confirmation counts the affected shortcuts', async () => {
    await requestDeletion();

    expect(screen.getByText(/^1 shortcut button will log a plain event/)).toBeOnTheScreen();
  });

  test.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('%s leaves a drug count of %d', async (name, expectedCount) => {
    const app = await requestDeletion();

    await app.pressAndWait(name);

    expect(app.readStoredConfig().drugs).toHaveLength(expectedCount);
  });
});

describe('common medications', () => {
  test('the selection is added', async () => {
    const app = await openList();

    await app.pressAndWait('Pick from common medications');
    await app.pressControl('Heparin', 'checkbox');
    await app.pressControl('Rocuronium', 'checkbox');
    await app.pressAndWait('Add 2 medications');

    expect(app.readStoredConfig().drugs).toMatchObject([
      { name: 'Heparin' },
      { name: 'Rocuronium' },
    ]);
  });

  test('a listed drug cannot be selected', async () => {
    const app = await openList({ drugs: [{ name: 'ketamine' }] });

    await app.pressControl('Pick from common medications');

    expect(screen.getByRole('checkbox', { name: 'Ketamine' })).toBeDisabled();
  });
});
