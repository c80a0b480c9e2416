import { pressControl } from '../../../../dev/testing/controls';
import { seedDose, seedStart, seedTitration } from '../../../../dev/testing/seeds';
import { renderCall } from './renderCall';

/** Presses each button of buttonNames once, and returns the last stored event. */
async function logWithTaps(app, buttonNames) {
  for (const name of buttonNames) await pressControl(name);
  return (await app.readStoredEvents()).at(-1);
}

test('a preset dose takes 1 tap', async () => {
  const dosePreset = { amount: 50, unit: 'mcg', route: 'IV' };
  const app = await renderCall({
    tab: 'Events',
    buttons: [{ label: 'Pain', drugName: 'Fentanyl', dosePreset }],
  });

  const event = await logWithTaps(app, [/^Pain/]);

  expect(event).toMatchObject({
    type: 'medication',
    label: 'Fentanyl',
    kind: 'dose',
    ...dosePreset,
  });
});

test('a repeat dose takes 1 tap', async () => {
  const app = await renderCall({ seeds: [seedDose('Fentanyl', 50, 'mcg', { route: 'IV' })] });

  await logWithTaps(app, ['Repeat 50 mcg IV Fentanyl']);

  const dose = { label: 'Fentanyl', amount: 50, unit: 'mcg', route: 'IV' };
  expect(await app.readStoredEvents()).toMatchObject([dose, dose]);
});

test('Stop takes 1 tap', async () => {
  const app = await renderCall({ seeds: [seedStart('Norepinephrine', 4)] });

  const event = await logWithTaps(app, ['Stop Norepinephrine']);

  expect(event).toMatchObject({ label: 'Norepinephrine', kind: 'infusionStop', rate: null });
});

test('a titration by one step takes 3 taps', async () => {
  const app = await renderCall({
    seeds: [seedStart('Norepinephrine', 4), seedTitration('Norepinephrine', 8)],
  });

  const event = await logWithTaps(app, [
    'Titrate Norepinephrine',
    '+4',
    'Log Norepinephrine 8 → 12 mcg/min',
  ]);

  expect(event).toMatchObject({ kind: 'titrate', rate: 12, rateUnit: 'mcg/min' });
});

test('a first two-digit dose from the Meds tab takes 5 taps', async () => {
  const app = await renderCall();

  const event = await logWithTaps(app, [
    'Log medication',
    /^Fentanyl/,
    '5',
    '0',
    'Log Fentanyl 50 mcg',
  ]);

  expect(event).toMatchObject({ label: 'Fentanyl', kind: 'dose', amount: 50, unit: 'mcg' });
});
