import { screen } from '@testing-library/react-native';

import { pasteText, pressButtons, pressControl } from '../../../../dev/testing/controls';
import { seedDose, seedStart } from '../../../../dev/testing/seeds';
import { MINUTE_MS } from '../../../domain/time';
import { pressKeys, renderCall } from './renderCall';

const TITRATION_INTERVAL_MS = 15 * MINUTE_MS;

const TITRATIONS_BEFORE_LIST_CHANGE = [
  ['Norepinephrine', '0.1'],
  ['Propofol', '25'],
  ['Norepinephrine', '0.15'],
  ['Fentanyl', '75'],
  ['Propofol', '30'],
  ['Norepinephrine', '0.2'],
];
const TITRATIONS_AFTER_LIST_CHANGE = [
  ['Levophed', '0.25'],
  ['Propofol', '40'],
  ['Fentanyl', '100'],
  ['Levophed', '0.18'],
  ['Propofol', '35'],
  ['Levophed', '0.12'],
];

async function logTitrations(titrations) {
  for (const [drugName, rateText] of titrations) {
    jest.setSystemTime(Date.now() + TITRATION_INTERVAL_MS);
    await pressControl(`Titrate ${drugName}`);
    await pressKeys(rateText);
    await pressButtons(new RegExp(`^Log ${drugName}`));
  }
}

async function renameNorepinephrineAndDeletePropofol() {
  await pressButtons('Back', 'Settings', /^Medication list/, /^Norepinephrine/);
  await pasteText('Name', 'Levophed');
  await pressButtons('Save', /^Propofol/, 'Delete medication', 'Delete', /^Call in progress/);
  await pressControl(/^Meds/, 'tab');
}

/** Logs three hours with three infusions, twelve titrations and a thirteenth that is undone. */
async function logTransfer() {
  const app = await renderCall({
    seeds: [
      seedStart('Norepinephrine', 0.05, 'mcg/kg/min'),
      seedStart('Propofol', 20, 'mcg/kg/min'),
      seedStart('Fentanyl', 50, 'mcg/hr'),
      seedDose('Norepinephrine', 8, 'mcg'),
      seedDose('Propofol', 20, 'mg'),
    ],
  });
  await logTitrations(TITRATIONS_BEFORE_LIST_CHANGE);
  await renameNorepinephrineAndDeletePropofol();
  await logTitrations([...TITRATIONS_AFTER_LIST_CHANGE, ['Levophed', '12']]);
  await pressButtons(/^Undo/, 'Repeat 8 mcg Levophed', 'Repeat 20 mg Propofol');
  return app;
}

function expectFinalRatesAndTotals() {
  expect(screen.getByLabelText('Levophed 0.12 mcg/kg/min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Propofol 35 mcg/kg/min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fentanyl 100 mcg/hr')).toBeOnTheScreen();
  expect(screen.getByText(/^×2 · 16 mcg total/)).toBeOnTheScreen();
  expect(screen.getByText(/^×2 · 40 mg total/)).toBeOnTheScreen();
}

test('a three-hour transfer shows the same rates and totals before and after a restart', async () => {
  const app = await logTransfer();
  expectFinalRatesAndTotals();

  await app.restartApp();
  await pressControl(/^Meds/, 'tab');

  expectFinalRatesAndTotals();
});
