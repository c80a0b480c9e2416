import { screen } from '@testing-library/react-native';
import {
  getButton,
  pressButtons,
  pressControl,
  queryButton,
} from '../../../../dev/testing/controls';
import {
  seedCpr,
  seedDose,
  seedDrugDeletion,
  seedStart,
  seedStop,
  seedTitration,
} from '../../../../dev/testing/seeds';
import { openDrug, pressKeys, renderCall } from './renderCall';

test('acceptance check 4: an infusion started at 4 and titrated to 8 runs at 8', async () => {
  await renderCall();
  await openDrug('Norepinephrine');
  await pressControl('Start infusion', 'radio');
  await pressKeys('4');
  await pressButtons('Log Norepinephrine infusion 4 mcg/min');

  await pressControl('Titrate Norepinephrine');
  await pressKeys('8');
  await pressButtons('Log Norepinephrine 4 → 8 mcg/min');

  expect(screen.getByLabelText('Norepinephrine 8 mcg/min')).toBeVisible();
});

test('acceptance check 4: Titrate is unavailable for a drug with no running infusion', async () => {
  await renderCall({ seeds: [seedStart('Norepinephrine', 4)] });

  await openDrug('Propofol');

  expect(screen.getByRole('radio', { name: 'Titrate' })).toBeDisabled();
});

test('a call without medications shows the empty state', async () => {
  await renderCall();

  expect(screen.getByText('No medications logged')).toBeVisible();
});

test('a running infusion shows its last change', async () => {
  await renderCall({ seeds: [seedStart('Norepinephrine', 4), seedTitration('Norepinephrine', 8)] });

  expect(screen.getByText('4 → 8 · 1 min ago')).toBeVisible();
});

test('a drug shows its count, total and time since the last dose', async () => {
  await renderCall({ seeds: [seedDose('Fentanyl', 50, 'mcg'), seedDose('Fentanyl', 25, 'mcg')] });

  expect(screen.getByText('×2 · 75 mcg total · 1 min ago')).toBeVisible();
});

test('a dose with isPriorToCare is listed apart from the total', async () => {
  await renderCall({
    seeds: [
      seedDose('Fentanyl', 100, 'mcg', { isPriorToCare: true }),
      seedDose('Fentanyl', 50, 'mcg'),
    ],
  });

  expect(screen.getByText('Before our care: 100 mcg')).toBeVisible();
  expect(screen.getByText('50 mcg · 1 min ago')).toBeVisible();
});

test('Undo of a stop restores the infusion', async () => {
  await renderCall({ seeds: [seedStart('Norepinephrine', 4)] });
  await pressControl('Stop Norepinephrine');

  await pressControl(/^Undo/);

  expect(screen.getByLabelText('Norepinephrine 4 mcg/min')).toBeVisible();
});

describe('after a stop', () => {
  const seeds = [
    seedStart('Norepinephrine', 4),
    seedStart('Propofol', 20),
    seedDose('Ketamine', 50, 'mg'),
  ];

  test.each(['Stop Propofol', 'Repeat 50 mg Ketamine'])(
    '"%s" ignores a touch within 300 ms',
    async (name) => {
      const app = await renderCall({ seeds });
      await pressControl('Stop Norepinephrine');

      await pressControl(name);

      expect(await app.readStoredEvents()).toHaveLength(seeds.length + 1);
    },
  );

  test.each(['Stop Propofol', 'Repeat 50 mg Ketamine'])('"%s" logs after 300 ms', async (name) => {
    const app = await renderCall({ seeds });
    await pressControl('Stop Norepinephrine');
    await app.advanceTime(300);

    await pressControl(name);

    expect(await app.readStoredEvents()).toHaveLength(seeds.length + 2);
  });
});

test('Restart opens a start at the last rate', async () => {
  await renderCall({
    seeds: [
      seedStart('Norepinephrine', 4),
      seedTitration('Norepinephrine', 8),
      seedStop('Norepinephrine'),
    ],
  });

  await pressControl('Restart Norepinephrine');

  expect(getButton('Log Norepinephrine infusion 8 mcg/min')).toBeVisible();
});

test('the infusion of a deleted drug can be stopped', async () => {
  await renderCall({
    seeds: [seedStart('Norepinephrine', 4), seedDrugDeletion('Norepinephrine')],
  });

  await pressControl('Stop Norepinephrine');

  expect(screen.getByText('Was 4 mcg/min · just now')).toBeVisible();
});

test('a dose given during CPR is not offered for Repeat after ROSC', async () => {
  await renderCall({
    drugs: [{ name: 'Epinephrine' }],
    seeds: [seedCpr('start'), seedDose('Epinephrine', 1, 'mg'), seedCpr('rosc')],
  });

  expect(queryButton(/^Repeat/)).toBeNull();
  expect(getButton('Log dose Epinephrine')).toBeVisible();
});

test('"Enter amount" completes a dose that has no amount', async () => {
  const app = await renderCall({ seeds: [seedDose('Ketamine', null, null)] });

  await pressControl('Enter amount Ketamine');
  await pressKeys('150');
  await pressButtons('Save Ketamine 150 mg');

  expect(await app.readStoredEvents()).toMatchObject([
    { amount: 150, unit: 'mg', occurredAt: '2027-01-08T14:03:00.000Z' },
  ]);
});
