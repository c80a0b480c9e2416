import { readFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

function readSound(fileName) {
  const waveFile = new WaveFile(readFileSync(path.join(__dirname, '..', fileName)));
  const samples = Array.from(waveFile.getSamples(), (sample) => sample / 32768);
  return { samples, sampleRateHz: waveFile.fmt.sampleRate };
}

/** Returns the index of each audible sample that follows at least 100 ms of silence. */
function findOnsetIndexes({ samples, sampleRateHz }) {
  const audibleIndexes = [...samples.keys()].filter((index) => Math.abs(samples[index]) > 0.1);
  return audibleIndexes.filter(
    (index, position) => position === 0 || index - audibleIndexes[position - 1] > sampleRateHz / 10,
  );
}

/** Estimates the fundamental frequency from the rising zero crossings in the first 50 ms. */
function getFrequencyHz({ samples, sampleRateHz }) {
  const window = samples.slice(0, sampleRateHz / 20);
  return window.filter((sample, index) => sample > 0 && window[index - 1] <= 0).length * 20;
}

test('metronome clicks are evenly spaced at 110 a minute, across the loop point too', () => {
  const sound = readSound('metronome.wav');
  const onsetIndexes = findOnsetIndexes({ ...sound, samples: sound.samples.concat(sound.samples) });

  const intervals = onsetIndexes.slice(1).map((index, position) => index - onsetIndexes[position]);

  const expectedInterval = (sound.sampleRateHz * 60) / 110;
  expect(intervals).toHaveLength(21);
  expect(intervals.filter((interval) => Math.abs(interval - expectedInterval) >= 1)).toEqual([]);
});

test.each(['cycle_warning.wav', 'cycle_end.wav'])(
  '%s has an RMS level above −6 dBFS',
  (fileName) => {
    const { samples } = readSound(fileName);

    const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;

    expect(10 * Math.log10(meanSquare)).toBeGreaterThan(-6);
  },
);

test.each([
  ['cycle_warning.wav', 'metronome.wav'],
  ['cycle_end.wav', 'cycle_warning.wav'],
])('%s is more than 1.5 times the frequency of %s', (higherFileName, lowerFileName) => {
  const ratio =
    getFrequencyHz(readSound(higherFileName)) / getFrequencyHz(readSound(lowerFileName));

  expect(ratio).toBeGreaterThan(1.5);
});
