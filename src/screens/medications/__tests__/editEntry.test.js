import { screen } from '@testing-library/react-native';
import { getButton, pasteText, pressButtons, pressControl } from '../../../../dev/testing/controls';
import {
  seedDose,
  seedDrugDeletion,
  seedRename,
  seedStart,
  seedStop,
  seedTitration,
} from '../../../../dev/testing/seeds';
import { pressKeys, renderCall } from './renderCall';

const FENTANYL_DOSE = seedDose('Fentanyl', 50, 'mcg');
const INFUSION = [seedStart('Norepinephrine', 4), seedTitration('Norepinephrine', 8)];

async function openTimeline(seeds) {
  const app = await renderCall({ seeds });
  await pressControl('Timeline');
  await app.advanceTime(1000);
  return app;
}

describe('editing', () => {
  async function editLastEvent(seeds) {
    const app = await openTimeline(seeds);
    await app.user.press(screen.getAllByRole('button', { name: /^Edit / }).at(-1));
    return app;
  }

  test('a new amount replaces the stored one', async () => {
    const app = await editLastEvent([FENTANYL_DOSE]);

    await pressKeys('75');
    await pressButtons('Save Fentanyl 75 mcg');

    expect(await app.readStoredEvents()).toMatchObject([{ amount: 75, isTimeEdited: false }]);
  });

  test('a new unit keeps the stored amount', async () => {
    await editLastEvent([seedDose('Fentanyl', 50, 'mg')]);

    await pressControl('mcg', 'radio');

    expect(getButton('Save Fentanyl 50 mcg')).toBeVisible();
  });

  test('a new drug keeps the stored dose', async () => {
    const app = await editLastEvent([seedDose('Propofol', 50, 'mg')]);

    await pressControl('Propofol, change medication');
    await pressButtons(/^Ketamine/);
    await pressButtons('Save Ketamine 50 mg');

    expect(await app.readStoredEvents()).toMatchObject([{ label: 'Ketamine', amount: 50 }]);
  });

  test.each([
    ['renamed', seedRename('Fentanyl', 'Sublimaze')],
    ['deleted', seedDrugDeletion('Fentanyl')],
  ])(
    'saving a documented dose of a %s drug without input changes nothing',
    async (_, changeDrug) => {
      const app = await editLastEvent([
        seedDose('Fentanyl', 50, 'mcg', { documented: true }),
        changeDrug,
      ]);
      const eventsBefore = await app.readStoredEvents();

      await pressButtons('Save Fentanyl 50 mcg');

      expect(await app.readStoredEvents()).toEqual(eventsBefore);
    },
  );

  test('a dose without an amount is not prefilled from another dose', async () => {
    await editLastEvent([FENTANYL_DOSE, seedDose('Fentanyl', null, null)]);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
    expect(screen.getByText('Amount not entered')).toBeVisible();
  });

  test('a titration moved before its start is rejected', async () => {
    await editLastEvent(INFUSION);

    await pressControl(/time and note$/);
    await pasteText('Time', '14:02:30');
    await pressControl(/^Save Norepinephrine/);

    expect(screen.getByRole('alert')).toHaveTextContent(/Norepinephrine is not running/);
  });

  test('a confirmed delete marks only that event deleted', async () => {
    const app = await editLastEvent(INFUSION);

    await pressButtons('Delete event');
    await pressButtons('Delete');

    expect(await app.readStoredEvents()).toMatchObject([{ deleted: false }, { deleted: true }]);
  });
});

describe('adding', () => {
  async function openNorepinephrineAt(time) {
    const app = await openTimeline([...INFUSION, seedStop('Norepinephrine')]);
    await pressControl('Add event');
    await pressControl(/^Medication/);
    await pressControl(/^Norepinephrine,/);
    await pasteText('Time', time);
    await pressControl('Next');
    return app;
  }

  test('a missed titration continues from the rate at its time', async () => {
    const app = await openNorepinephrineAt('14:03:30');

    await pressKeys('6');
    await pressButtons('Add Norepinephrine 4 → 6 mcg/min · At 14:03:30');

    expect((await app.readStoredEvents()).at(-1)).toMatchObject({
      kind: 'titrate',
      rate: 6,
      isAddedLater: true,
    });
  });

  test('Titrate is unavailable at a time after the stop', async () => {
    await openNorepinephrineAt('14:05:30');

    expect(screen.getByRole('radio', { name: 'Titrate' })).toBeDisabled();
  });

  test('a time before the call is rejected', async () => {
    await openNorepinephrineAt('13:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/within the call/);
  });

  test('a double tap on Next does not save the prefilled entry', async () => {
    const app = await openNorepinephrineAt('14:03:30');

    await pressControl(/^Add Norepinephrine 4/);

    expect(await app.readStoredEvents()).toHaveLength(3);
  });
});
