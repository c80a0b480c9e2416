import { screen } from '@testing-library/react-native';

import { getButton, pasteText, pressButtons, pressControl } from '../../../../dev/testing/controls';
import { renderApp } from '../../../../dev/testing/renderApp';
import { DRUGS } from './renderCall';

async function openList(options) {
  const app = await renderApp(options);
  await pressControl('Settings');
  await pressControl(/^Medication list/);
  return app;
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

  await pressControl('Add medication');
  await pasteText('Name', ' Milrinone ');
  await pressControl('mcg', 'radio');
  await pressControl('mcg/min', 'radio');
  await pressButtons('Save');

  expect((await app.readStoredConfig()).drugs).toMatchObject([
    { name: 'Milrinone', defaultUnit: 'mcg', defaultRateUnit: 'mcg/min' },
  ]);
});

test('the name of a common drug selects its unit', async () => {
  await openList();

  await pressControl('Add medication');
  await pasteText('Name', 'fentanyl');

  expect(screen.getByRole('radio', { name: 'mcg' })).toBeChecked();
});

test('a duplicate name is rejected and stays in the input', async () => {
  await openList({ drugs: DRUGS });

  await pressControl('Add medication');
  await pasteText('Name', 'KETAMINE ');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Ketamine is already in your list.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(/KETAMINE/);
});

test('"None" removes the default rate unit', async () => {
  await openList({ drugs: DRUGS });

  await pressControl(/^Fentanyl/);
  await pressControl('More… rate units');
  await pressControl('None', 'radio');
  await pressButtons('Save');

  expect(getButton('Fentanyl, mcg')).toBeOnTheScreen();
});

test('the editor sets epinephrineDrugId', async () => {
  const app = await openList({ drugs: [{ name: 'Cardiac epi' }] });

  await pressControl(/^Cardiac epi/);
  await pressControl('Use for Epinephrine in CPR', 'switch');
  await pressButtons('Save');

  const { drugs, settings } = await app.readStoredConfig();
  expect(settings.epinephrineDrugId).toBe(drugs[0].id);
});

describe('deleting', () => {
  async function requestDeletion() {
    const app = await openList({
      drugs: [DRUGS[0]],
      buttons: [{ label: 'Pain', drugName: 'Fentanyl' }],
    });
    await pressControl(/^Fentanyl/);
    await pressButtons('Delete medication');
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

    await pressButtons(name);

    expect((await app.readStoredConfig()).drugs).toHaveLength(expectedCount);
  });
});

describe('common medications', () => {
  test('the selection is added', async () => {
    const app = await openList();

    await pressButtons('Pick from common medications');
    await pressControl('Heparin', 'checkbox');
    await pressControl('Rocuronium', 'checkbox');
    await pressButtons('Add 2 medications');

    expect((await app.readStoredConfig()).drugs).toMatchObject([
      { name: 'Heparin' },
      { name: 'Rocuronium' },
    ]);
  });

  test('a listed drug cannot be selected', async () => {
    await openList({ drugs: [{ name: 'ketamine' }] });

    await pressControl('Pick from common medications');

    expect(screen.getByRole('checkbox', { name: 'Ketamine' })).toBeDisabled();
  });
});
