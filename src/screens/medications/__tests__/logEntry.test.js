import { screen } from '@testing-library/react-native';
import { getButton, pasteText, pressButtons, pressControl } from '../../../../dev/testing/controls';
import { seedDose, seedStart, seedTitration } from '../../../../dev/testing/seeds';
import { openDrug, pressKeys, renderCall } from './renderCall';

async function openFentanylSheet(options) {
  const app = await renderCall(options);
  await openDrug('Fentanyl');
  return app;
}

describe('a rejected amount', () => {
  async function submitAmbiguousAmount() {
    const app = await openFentanylSheet();
    await pressControl('IV', 'radio');
    await pasteText('Amount', '2,500');
    await pressControl('Log Fentanyl');
    return app;
  }

  test('shows its cause', async () => {
    await submitAmbiguousAmount();

    expect(screen.getByRole('alert')).toHaveTextContent(/could mean 2500 or 2\.5/);
  });

  test('stores nothing', async () => {
    const app = await submitAmbiguousAmount();

    expect(await app.readStoredEvents()).toEqual([]);
  });

  test('keeps the contents of the sheet', async () => {
    await submitAmbiguousAmount();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2,500');
    expect(screen.getByRole('radio', { name: 'IV' })).toBeChecked();
  });

  test('keeps the time of the tap that opened the sheet', async () => {
    const app = await submitAmbiguousAmount();
    await app.advanceTime(20_000);

    await pasteText('Amount', '25');
    await pressButtons('Log Fentanyl 25 mcg IV');

    const [event] = await app.readStoredEvents();
    expect(event.occurredAt).toMatch('T14:03:00');
  });
});

test('a rate of 0 is rejected with a reference to Stop', async () => {
  await renderCall({ seeds: [seedStart('Norepinephrine', 4)] });
  await pressControl('Titrate Norepinephrine');

  await pressKeys('0');
  await pressControl('Log Norepinephrine');

  expect(screen.getByRole('alert')).toHaveTextContent(/use Stop/);
});

test('a step that would reach 0 is disabled', async () => {
  await renderCall({
    seeds: [seedStart('Norepinephrine', 8), seedTitration('Norepinephrine', 4)],
  });

  await pressControl('Titrate Norepinephrine');

  expect(getButton('−4')).toBeDisabled();
});

test('Start infusion is unavailable for a running drug', async () => {
  await openFentanylSheet({ seeds: [seedStart('Fentanyl', 50, 'mcg/hr')] });

  expect(screen.getByRole('radio', { name: 'Start infusion' })).toBeDisabled();
});

test('a bolus leaves the running rate unchanged', async () => {
  await openFentanylSheet({ seeds: [seedStart('Fentanyl', 50, 'mcg/hr')] });

  await pressControl('Bolus', 'radio');
  await pressKeys('25');
  await pressButtons('Log Fentanyl bolus 25 mcg');

  expect(screen.getByLabelText('Fentanyl 50 mcg/hr')).toBeVisible();
});

test('the sheet stops an infusion', async () => {
  const app = await openFentanylSheet({ seeds: [seedStart('Fentanyl', 50, 'mcg/hr')] });

  await pressControl('Stop', 'radio');
  await pressButtons('Log Fentanyl stopped');

  expect((await app.readStoredEvents()).at(-1)).toMatchObject({ kind: 'infusionStop', rate: null });
});

test('the number input suppresses the system keyboard', async () => {
  await openFentanylSheet();

  expect(screen.getByLabelText('Amount')).toHaveProp('showSoftInputOnFocus', false);
});

test('a custom unit is stored in its ISMP spelling', async () => {
  const app = await openFentanylSheet();
  await pressKeys('2');

  await pressControl('More… units');
  await pasteText('Other unit', 'cc');
  await pressButtons('Use mL');
  await pressButtons('Log Fentanyl 2 mL');

  expect(await app.readStoredEvents()).toMatchObject([{ amount: 2, unit: 'mL' }]);
});

test('a route from the full list appears selected in the row', async () => {
  await openFentanylSheet();

  await pressControl('More… routes');
  await pressControl('Nebulized', 'radio');

  expect(screen.getByLabelText('Amount')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Nebulized' })).toBeChecked();
});

test('pressing the selected route clears it', async () => {
  await openFentanylSheet({
    seeds: [seedDose('Fentanyl', 50, 'mcg', { route: 'IV' })],
  });

  await pressControl('IV', 'radio');

  expect(getButton('Log Fentanyl 50 mcg')).toBeVisible();
});

test('a double tap on a route leaves it selected', async () => {
  await openFentanylSheet();

  await pressControl('IV', 'radio');
  await pressControl('IV', 'radio');

  expect(screen.getByRole('radio', { name: 'IV' })).toBeChecked();
});

test('changing the drug discards the number typed for the previous one', async () => {
  await openFentanylSheet();
  await pressKeys('50');

  await pressControl('Fentanyl, change medication');
  await pressControl(/^Ketamine/);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('time, note and isPriorToCare are stored with the dose', async () => {
  const app = await openFentanylSheet();
  await pressKeys('50');

  await pressControl(/time and note$/);
  await pressControl('−10 s');
  await pasteText('Note', 'By the sending nurse');
  await pressControl('Before our care', 'switch');
  await pressButtons('Log Fentanyl 50 mcg · At 14:02:50 · Before our care');

  expect(await app.readStoredEvents()).toMatchObject([
    {
      occurredAt: expect.stringContaining('T14:02:50'),
      note: 'By the sending nurse',
      isPriorToCare: true,
    },
  ]);
});

test('isPriorToCare reads "Already running" on an infusion start', async () => {
  await openFentanylSheet();
  await pressControl('Start infusion', 'radio');

  await pressControl(/time and note$/);

  expect(screen.getByRole('switch', { name: 'Already running' })).toBeVisible();
});
