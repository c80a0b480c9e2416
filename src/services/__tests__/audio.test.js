import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createAudioService } from '../audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('../../../assets/sounds/cycle_end.wav', () => 'cycleEnd');
jest.mock('../../../assets/sounds/cycle_warning.wav', () => 'warning');
jest.mock('../../../assets/sounds/metronome.wav', () => 'metronome');

/** Returns an AudioPlayer mock that records its operations in order. */
function createPlayerMock() {
  const operations = [];
  return {
    operations,
    playing: false,
    playbackRate: 1,
    set loop(value) {
      operations.push(`loop ${value}`);
    },
    set shouldCorrectPitch(value) {
      operations.push(`shouldCorrectPitch ${value}`);
    },
    setPlaybackRate(rate) {
      operations.push('setPlaybackRate');
      this.playbackRate = Math.fround(rate);
    },
    async seekTo(seconds) {
      await Promise.resolve();
      operations.push(`seekTo ${seconds}`);
    },
    play() {
      operations.push('play');
      this.playing = true;
    },
    pause() {
      this.playing = false;
    },
  };
}

function setUpAudio() {
  const players = {};
  jest.clearAllMocks();
  createAudioPlayer.mockImplementation((source) => (players[source] = createPlayerMock()));
  return { audio: createAudioService(), players };
}

test('plays in silent mode and mixes with other audio', async () => {
  await setUpAudio().audio.prepare();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('concurrent calls create each of the three players once, with keepAudioSessionActive', async () => {
  const { audio } = setUpAudio();

  await Promise.all([audio.prepare(), audio.playCue('warning'), audio.setMetronome(110)]);

  expect(createAudioPlayer.mock.calls.map(([, options]) => options.keepAudioSessionActive)).toEqual(
    [true, true, true],
  );
});

test.each(['warning', 'cycleEnd'])(
  'the %s cue plays after its seek has completed',
  async (kind) => {
    const { audio, players } = setUpAudio();

    await audio.playCue(kind);

    expect(players[kind].operations).toEqual(['seekTo 0', 'play']);
  },
);

test('the metronome disables pitch correction before it sets the rate and loops', async () => {
  const { audio, players } = setUpAudio();

  await audio.setMetronome(110);

  expect(players.metronome.operations).toEqual([
    'shouldCorrectPitch false',
    'setPlaybackRate',
    'loop true',
    'play',
  ]);
});

test('the playback rate is bpm / 110', async () => {
  const { audio, players } = setUpAudio();

  await audio.setMetronome(121);

  expect(players.metronome.playbackRate).toBeCloseTo(1.1);
});

test('an unchanged bpm performs no operation on a playing metronome', async () => {
  const { audio, players } = setUpAudio();
  await audio.setMetronome(100);
  const operationCount = players.metronome.operations.length;

  await audio.setMetronome(100);

  expect(players.metronome.operations).toHaveLength(operationCount);
});

test('a metronome paused by an interruption restarts on the next call', async () => {
  const { audio, players } = setUpAudio();
  await audio.setMetronome(110);
  players.metronome.pause();

  await audio.setMetronome(110);

  expect(players.metronome.playing).toBe(true);
});

test('a stop requested while the players load takes effect', async () => {
  const { audio, players } = setUpAudio();

  await Promise.all([audio.setMetronome(110), audio.setMetronome(null)]);

  expect(players.metronome.playing).toBe(false);
});

test('stopping a metronome that never played loads nothing', async () => {
  await setUpAudio().audio.setMetronome(null);

  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('a cue plays after an earlier load failed', async () => {
  const { audio, players } = setUpAudio();
  setAudioModeAsync.mockRejectedValueOnce(new Error('Session activation failed'));
  await expect(audio.prepare()).rejects.toThrow('Session activation failed');

  await audio.playCue('cycleEnd');

  expect(players.cycleEnd.playing).toBe(true);
});
