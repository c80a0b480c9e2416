import { screen } from '@testing-library/react-native';

import { getButton, pressButtons, pressControl } from '../../../../dev/testing/controls';
import { advanceTime } from '../../../../dev/testing/renderApp';
import { createMedicationDraft } from '../../../domain/medications/drafts';
import { getTimer, renderRunningCpr } from './renderCpr';

const EPINEPHRINE = { name: 'Epinephrine', defaultUnit: 'mg' };

async function renderAfterArrestDose() {
  const panel = await renderRunningCpr({ drugs: [EPINEPHRINE] });
  await pressButtons('Epinephrine', '1', /^Log /);
  await advanceTime(1000);
  return panel;
}

function renderAfterPushDose() {
  return renderRunningCpr({
    drugs: [EPINEPHRINE],
    arrange({ calls, config }) {
      const [drug] = config.getState().drugs;
      const draft = createMedicationDraft(drug, { kind: 'dose', amount: 20, unit: 'mcg' });
      calls.getState().logEvent(draft, Date.now());
    },
  });
}

test('tap budget: repeating epinephrine is 1 tap', async () => {
  const { readStoredEvents } = await renderAfterArrestDose();

  await pressControl('Repeat Epinephrine 1 mg');

  const dose = { label: 'Epinephrine', amount: 1, unit: 'mg' };
  expect((await readStoredEvents()).slice(1)).toMatchObject([dose, dose]);
});

test('the time since epinephrine counts from the tap that opened the sheet', async () => {
  const { advanceToSecond } = await renderAfterArrestDose();

  await advanceToSecond(71);

  expect(getTimer('Since epinephrine 01:10')).toBeOnTheScreen();
});

test('the arrest dose cannot be repeated after ROSC', async () => {
  await renderAfterArrestDose();

  await pressControl('ROSC');

  expect(getButton(/^Repeat/)).toBeDisabled();
});

test('with only Norepinephrine in the list, Epinephrine does not select it', async () => {
  await renderRunningCpr({ drugs: [{ name: 'Norepinephrine' }] });

  await pressControl('Epinephrine');

  expect(getButton('Add Epinephrine')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen();
});

test('a 20 mcg push dose does not prefill the arrest dose', async () => {
  await renderAfterPushDose();

  await pressControl('Epinephrine');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('a push dose cannot be repeated during the arrest', async () => {
  await renderAfterPushDose();

  expect(getButton(/^Repeat/)).toBeDisabled();
});

test('a push dose is not offered for repeat after ROSC', async () => {
  await renderAfterPushDose();

  await pressControl('ROSC');

  expect(getButton('Repeat During CPR only')).toBeDisabled();
});

test('a push dose does not start the time since epinephrine', async () => {
  await renderAfterPushDose();

  expect(screen.getByLabelText('Since epinephrine None logged')).toBeOnTheScreen();
});
