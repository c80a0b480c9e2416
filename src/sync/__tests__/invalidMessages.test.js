import { MAX_ENVELOPE_LENGTH } from '../envelopes';
import fixtures from '../scenarios/support/fixtures.json';
import { WATCH_STATE_KEY } from '../watch/createWatchEndpoint';
import { advanceTime, createDevicePair, getTimestamp, START_TIME_MS } from './createDevicePair';

const PADDING = 'x'.repeat(MAX_ENVELOPE_LENGTH);
const NEWER_CONFIG = { ...fixtures.snapshots.config, version: START_TIME_MS * 2 };
const [, DOSE_BUTTON] = NEWER_CONFIG.payload.buttons;

const MALFORMED_MESSAGES = [
  ['null', null],
  ['a string', 'text'],
  ['an array', []],
  ['an envelope without a payload', { kind: 'event', sentAt: getTimestamp(0), version: 1 }],
  ['an unknown kind', { ...NEWER_CONFIG, kind: 'other' }],
  ['an oversized snapshot', { ...NEWER_CONFIG, padding: PADDING }],
  [
    'a request with a version that cannot be incremented',
    {
      ...NEWER_CONFIG,
      payload: {
        operation: 'request',
        installationId: 'other',
        configVersion: Number.MAX_SAFE_INTEGER,
        callStateVersion: Number.MAX_SAFE_INTEGER,
      },
    },
  ],
];

describe.each(['phone', 'watch'])('a message sent by the %s', (sender) => {
  test.each(MALFORMED_MESSAGES)('%s changes nothing and blocks nothing', async (_, message) => {
    const { phone, watch, link } = await createDevicePair();

    await link[sender].send(message);
    await advanceTime();
    await watch.logButton('IO access');

    expect(phone.readLabels()).toEqual([['IO access']]);
    expect(phone.getNotices()).toEqual([]);
    expect(watch.getDisplay().pendingCount).toBe(0);
  });
});

test.each([
  ['an unknown operation', { operation: 'edit' }],
  ['an impossible date', { occurredAt: '2027-02-30T10:00:00.000Z' }],
  ['a label over the limit', { button: { ...DOSE_BUTTON, label: 'x'.repeat(61) } }],
  ['a negative amount', { button: { ...DOSE_BUTTON, dose: { ...DOSE_BUTTON.dose, amount: -1 } } }],
  [
    'an amount without a unit',
    { button: { ...DOSE_BUTTON, dose: { ...DOSE_BUTTON.dose, unit: null } } },
  ],
  ['an oversized body', { padding: PADDING }],
])('an operation with %s is acknowledged and reported', async (_, changes) => {
  const { phone, watch, link } = await createDevicePair();
  const { send } = link.watch;
  jest
    .spyOn(link.watch, 'send')
    .mockImplementationOnce((envelope) =>
      send({ ...envelope, payload: { ...envelope.payload, ...changes } }),
    );

  await watch.logButton('Intubation');
  await watch.logButton('IO access');

  expect(phone.readLabels()).toEqual([['IO access']]);
  expect(phone.getNotices()).toMatchObject([{ type: 'invalidEntry' }]);
  expect(watch.getDisplay().pendingCount).toBe(0);
});

test('a watch with a corrupt stored state starts as a new installation', async () => {
  const { phone, watch } = await createDevicePair();
  await watch.logButton('Intubation');
  watch.storage.values.set(WATCH_STATE_KEY, '{"outbox":');

  await watch.launch();
  await watch.logButton('IO access');

  expect(phone.readLabels()).toEqual([['Intubation', 'IO access']]);
});
