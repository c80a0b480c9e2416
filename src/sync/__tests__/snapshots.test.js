import { getActiveLayout } from '../../domain/config';
import { LIMITS } from '../../domain/limits';
import { MAX_ENVELOPE_LENGTH } from '../envelopes';
import { advanceTime, createDevicePair } from './createDevicePair';

const renameFirstButton = (config) => config.updateButton(config.buttons[0].id, { label: 'RSI' });

test.each([
  ['a rename', renameFirstButton, ['RSI', 'IO access']],
  ['a move', (config) => config.moveButton(config.buttons[1].id, 0), ['IO access', 'Intubation']],
  ['a removal', (config) => config.removeButton(config.buttons[0].id), ['IO access']],
  [
    'showOnWatch',
    (config) => config.updateButton(config.buttons[1].id, { showOnWatch: false }),
    ['Intubation'],
  ],
  ['the active layout', (config) => config.activateLayout(config.addLayout('ED').value.id), []],
])('the watch buttons follow %s', async (_, change, expectedTitles) => {
  const { phone, watch } = await createDevicePair();

  await phone.changeConfig(change);

  expect(watch.getButtonTitles()).toEqual(expectedTitles);
});

test('a one-tap dose is removed from the watch when its drug is deleted', async () => {
  const dosePreset = { amount: 50, unit: 'mcg', route: 'IV' };
  const { phone, watch } = await createDevicePair({
    drugs: [{ name: 'Fentanyl' }],
    buttons: [{ label: 'Fentanyl', category: 'medication', drugName: 'Fentanyl', dosePreset }],
  });
  expect(watch.getButtonTitles()).toEqual(['Fentanyl 50 mcg IV']);

  await phone.changeConfig((config) => config.deleteDrug(config.drugs[0].id));

  expect(watch.getDisplay().buttons).toMatchObject([{ title: 'Fentanyl', dose: null }]);
});

test('the watch follows the cycle length', async () => {
  const { phone, watch } = await createDevicePair();

  await phone.changeConfig((config) => config.updateSettings({ cycleSeconds: 60 }));

  expect(watch.getDisplay().settings.cycleSeconds).toBe(60);
});

test('each change is sent with an increasing version, also while the watch is unreachable', async () => {
  const { phone, link } = await createDevicePair();
  link.setReachable(false);
  await advanceTime();
  const send = jest.spyOn(link.phone, 'send');

  await phone.changeConfig(renameFirstButton);
  await phone.changeConfig((config) => config.moveButton(config.buttons[1].id, 0));

  const [first, second] = send.mock.calls.flat().filter(({ kind }) => kind === 'config');
  expect(second.version).toBeGreaterThan(first.version);
});

test.each([{ isRefusing: true }, { isDropping: true }])(
  'a config is sent again after %j',
  async (faults) => {
    const { phone, watch, link } = await createDevicePair();
    link.setFaults(faults);
    await phone.changeConfig(renameFirstButton);

    link.setFaults({});
    await advanceTime(1000);

    expect(watch.getButtonTitles()).toEqual(['RSI', 'IO access']);
  },
);

test('a refused callState is sent again', async () => {
  const { phone, watch, link } = await createDevicePair();
  link.setFaults({ isRefusing: true });
  await phone.endCall();

  link.setFaults({});
  await advanceTime(1000);

  expect(watch.getDisplay().call).toBeNull();
});

test('the phone stops retrying a config that is never acknowledged', async () => {
  const { phone, link } = await createDevicePair();
  link.setFaults({ isDropping: true });

  await phone.changeConfig(renameFirstButton);
  await advanceTime(60_000);

  expect(jest.getTimerCount()).toBe(0);
});

test('versions still increase after the phone restarts with its clock set back', async () => {
  const { phone, watch } = await createDevicePair();
  phone.clock.shiftTime(-86_400_000);
  await phone.launch();

  await phone.changeConfig(renameFirstButton);
  await phone.endCall();

  expect(watch.getButtonTitles()).toEqual(['RSI', 'IO access']);
  expect(watch.getDisplay().call).toBeNull();
});

test('nothing is sent without a paired watch', async () => {
  const { phone, link } = await createDevicePair();
  link.setPaired(false);
  const send = jest.spyOn(link.phone, 'send');

  await phone.logText('Lift off');

  expect(send).not.toHaveBeenCalled();
});

test('the largest layout fits in one message', async () => {
  const name = '💉'.repeat(LIMITS.drugNameLength);
  const { phone, watch, link } = await createDevicePair({ drugs: [{ name }], buttons: [] });
  const send = jest.spyOn(link.phone, 'send');

  await phone.changeConfig((config) => {
    const button = {
      label: '💉'.repeat(LIMITS.buttonLabelLength),
      category: 'medication',
      drugId: config.drugs[0].id,
      dosePreset: { amount: LIMITS.maxQuantity, unit: 'units', route: 'Intranasal' },
    };
    config.addButtons(getActiveLayout(config).id, Array(LIMITS.buttonsPerLayout).fill(button));
  });

  expect(watch.getDisplay().buttons).toHaveLength(LIMITS.buttonsPerLayout);
  expect(Buffer.byteLength(JSON.stringify(send.mock.calls[0][0]))).toBeLessThan(
    MAX_ENVELOPE_LENGTH,
  );
});

test('after Delete all data the watch shows the blank layout and no call', async () => {
  const { phone, watch } = await createDevicePair();

  await phone.deleteAllData();

  expect(watch.getDisplay()).toMatchObject({ isConfigured: true, buttons: [], call: null });
});

test('after Delete all data the storage of the watch holds no event text', async () => {
  const { phone, watch } = await createDevicePair();
  await watch.logButton('Intubation');

  await phone.deleteAllData();

  expect([...watch.storage.values.values()].join()).not.toContain('Intubation');
});
