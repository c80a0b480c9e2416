import { screen } from '@testing-library/react-native';
import { getButton, pasteText, pressButtons, pressControl } from '../../../../dev/testing/controls';
import {
  seedCpr,
  seedDose,
  seedNextCall,
  seedStart,
  seedStop,
} from '../../../../dev/testing/seeds';
import { openDrug, pressKeys, renderCall } from './renderCall';

const FENTANYL_DOSE = seedDose('Fentanyl', 50, 'mcg', { route: 'IV', note: 'Pain 8/10' });

async function openSheet(drugName, seeds, options) {
  const app = await renderCall({ seeds, ...options });
  await openDrug(drugName);
  await app.advanceTime(300);
  return app;
}

test('the last dose of this call is prefilled with its time', async () => {
  await openSheet('Fentanyl', [FENTANYL_DOSE]);

  expect(screen.getByText('Last given 14:03')).toBeVisible();
  expect(getButton('Log Fentanyl 50 mcg IV')).toBeVisible();
});

test('the note is not prefilled', async () => {
  const app = await openSheet('Fentanyl', [FENTANYL_DOSE]);

  await pressButtons('Log Fentanyl 50 mcg IV');

  expect((await app.readStoredEvents())[1].note).toBeNull();
});

test('the first digit replaces the prefilled number', async () => {
  await openSheet('Fentanyl', [FENTANYL_DOSE]);

  await pressKeys('25');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('25');
});

test('changing the unit clears the prefilled number', async () => {
  await openSheet('Fentanyl', [FENTANYL_DOSE]);

  await pressControl('mg', 'radio');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('after a stop the sheet opens on Start infusion', async () => {
  await openSheet('Norepinephrine', [seedStart('Norepinephrine', 4), seedStop('Norepinephrine')]);

  expect(screen.getByRole('radio', { name: 'Start infusion' })).toBeChecked();
});

describe('an earlier call', () => {
  test('is named as the source', async () => {
    await openSheet('Fentanyl', [FENTANYL_DOSE, seedNextCall()]);

    expect(screen.getByText('From an earlier call')).toBeVisible();
  });

  test('prefills amount and unit, but not the route', async () => {
    await openSheet('Fentanyl', [FENTANYL_DOSE, seedNextCall()]);

    expect(getButton('Log Fentanyl 50 mcg')).toBeVisible();
  });

  test('prefills a start, not a titration, from an infusion that it left running', async () => {
    await openSheet('Norepinephrine', [seedStart('Norepinephrine', 4), seedNextCall()]);

    expect(getButton('Log Norepinephrine infusion 4 mcg/min')).toBeVisible();
  });

  test('is not used when this call has a dose', async () => {
    await openSheet('Fentanyl', [FENTANYL_DOSE, seedNextCall(), seedDose('Fentanyl', 25, 'mcg')]);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('25');
  });
});

describe('arrest and push doses', () => {
  const options = { drugs: [{ name: 'Epinephrine' }] };
  const pushDose = seedDose('Epinephrine', 20, 'mcg');
  const arrestDose = seedDose('Epinephrine', 1, 'mg');

  test.each([
    ['a push dose does not prefill during CPR', [pushDose, seedCpr('start')]],
    ['an arrest dose does not prefill after ROSC', [seedCpr('start'), arrestDose, seedCpr('rosc')]],
    [
      'an arrest dose does not prefill the next call',
      [seedCpr('start'), arrestDose, seedNextCall()],
    ],
  ])('%s', async (_, seeds) => {
    await openSheet('Epinephrine', seeds, options);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  test('moving the time into an arrest clears a prefilled push dose', async () => {
    await openSheet(
      'Epinephrine',
      [pushDose, seedCpr('start'), arrestDose, seedCpr('rosc')],
      options,
    );

    await pressControl(/time and note$/);
    await pasteText('Time', '14:05:30');
    await pressControl('Back');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });
});
