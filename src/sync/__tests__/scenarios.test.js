import { parseEnvelope } from '../envelopes';
import { controlSchema, operationSchema } from '../envelopeSchemas';
import { advanceTime, createDevicePair } from './createDevicePair';
import { loadScenarios, runScenario } from './runScenario';

/** Returns the envelopes that a scenario sends, without null values, as Swift encodes them. */
async function collectSentEnvelopes(scenario) {
  const envelopes = (await runScenario(scenario)).flatMap(({ observed }) => observed.sent);
  return JSON.parse(JSON.stringify(envelopes, (key, value) => value ?? undefined));
}

function listEventIds(envelopes, operation) {
  const matches = envelopes.filter(({ payload }) => payload.operation === operation);
  return [...new Set(matches.map(({ payload }) => payload.eventId))];
}

describe.each(loadScenarios())('$name', (scenario) => {
  test('the watch endpoint behaves as expected', async () => {
    const outcomes = await runScenario(scenario);

    expect(outcomes.map(({ observed }) => observed)).toMatchObject(
      outcomes.map(({ expected }) => expected),
    );
  });

  test('the phone endpoint accepts every envelope', async () => {
    const envelopes = await collectSentEnvelopes(scenario);
    const { phone, link } = await createDevicePair({ hasActiveCall: false });

    envelopes.forEach((envelope) => link.watch.send(envelope));
    await advanceTime();

    for (const envelope of envelopes) {
      expect(
        parseEnvelope(controlSchema, envelope) ?? parseEnvelope(operationSchema, envelope),
      ).not.toBeNull();
    }
    const undoneIds = listEventIds(envelopes, 'undo');
    const storedEvents = phone.readRecords().flatMap(({ events }) => events);
    expect(storedEvents.filter(({ source }) => source === 'watch').map(({ id }) => id)).toEqual(
      listEventIds(envelopes, 'log').filter((id) => !undoneIds.includes(id)),
    );
  });
});
