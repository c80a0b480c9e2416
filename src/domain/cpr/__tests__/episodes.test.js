import { getTimeMs } from '../../__tests__/recordFixtures';
import { endCall } from '../../calls';
import { getArrestEpisodes, isArrestEvent, isDuringArrest } from '../episodes';
import { appendAction, appendDraft, createRecord, parseActions, toSeconds } from './cprRecords';

const TWO_ARRESTS = parseActions('start 10, pulseCheck 60, rosc 70, resume 300, stop 500');
const NOTE_DRAFT = { type: 'freeText', category: 'event', label: 'IO access' };

const getEpisodes = (actions) => getArrestEpisodes(createRecord(actions), getTimeMs(1000));

test('a re-arrest after ROSC is a second episode', () => {
  const episodes = getEpisodes(TWO_ARRESTS);

  expect(
    episodes.map((episode) => [toSeconds(episode.startedAt), toSeconds(episode.endedAt)]),
  ).toEqual([
    [10, 70],
    [300, 500],
  ]);
});

test('each episode has its own outcome and CPR time', () => {
  const episodes = getEpisodes(TWO_ARRESTS);

  expect(episodes).toMatchObject([
    { outcome: 'rosc', cprTimeMs: 50_000 },
    { outcome: 'stopped', cprTimeMs: 200_000 },
  ]);
});

test('an episode that is running at call end is timed to endedAt', () => {
  const record = endCall(createRecord([['start', 0]]), getTimeMs(90));

  expect(getArrestEpisodes(record, getTimeMs(1000))).toMatchObject([
    { outcome: 'ongoing', endedAt: null, cprTimeMs: 90_000 },
  ]);
});

test('ROSC without compressions is not an episode', () => {
  expect(getEpisodes([['rosc', 5]])).toEqual([]);
});

test('a rhythm and a shock just before compressions belong to the episode', () => {
  const [episode] = getEpisodes([
    ['rhythm', 0, { rhythm: 'VF' }],
    ['shock', 10],
    ['start', 15],
    ['rhythm', 130, { rhythm: 'PEA' }],
  ]);

  expect(episode).toMatchObject({ firstRhythm: 'VF', shocks: [{ action: 'shock' }] });
});

test('a shock more than 2 min before compressions is outside the episode', () => {
  expect(getEpisodes(parseActions('shock 0, start 121'))[0].shocks).toEqual([]);
});

test('the organized rhythm after ROSC is not the first rhythm of a re-arrest', () => {
  const episodes = getEpisodes([
    ['start', 0],
    ['rosc', 50],
    ['rhythm', 55, { rhythm: 'organized' }],
    ['resume', 90],
  ]);

  expect(episodes[1].firstRhythm).toBeNull();
});

test.each([
  [9, false],
  [10, true],
  [55, true],
  [60, false],
])(
  'isDuringArrest at %i s is %s for CPR from 10 s, paused at 50 s, ROSC at 60 s',
  (seconds, expected) => {
    const record = createRecord(parseActions('start 10, pause 50, rosc 60'));

    expect(isDuringArrest(record, getTimeMs(seconds))).toBe(expected);
  },
);

test('isArrestEvent resolves equal times by the order logged', () => {
  const started = appendAction(appendDraft(createRecord([]), NOTE_DRAFT, 10), ['start', 10]);
  const record = appendDraft(started, NOTE_DRAFT, 10);

  expect(record.events.map((event) => isArrestEvent(record, event))).toEqual([false, true, true]);
});
