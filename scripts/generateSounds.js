// Synthesizes the files in assets/sounds. Run with `npm run generate:sounds`.
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const { WaveFile } = require('wavefile');

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 22050;
const PEAK_SAMPLE_VALUE = 0.95 * 32767;
const FADE_SECONDS = 0.004;

// 11 clicks at 110 a minute last exactly 6 s, so the loop is a whole number of samples.
const METRONOME_BPM = 110;
const CLICK_COUNT = 11;
const CLICK_FREQUENCY_HZ = 880;
const CLICK_DECAY_SECONDS = 0.014;

function toSampleCount(seconds) {
  return Math.round(seconds * SAMPLE_RATE_HZ);
}

/** Returns the first two partials of a square wave, which is louder than a sine of equal peak. */
function createWave(frequencyHz, sampleCount, getGain) {
  return Array.from({ length: sampleCount }, (_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    const phase = 2 * Math.PI * frequencyHz * seconds;
    return getGain(seconds) * (Math.sin(phase) + Math.sin(3 * phase) / 3);
  });
}

function createTone(frequencyHz, durationSeconds) {
  return createWave(frequencyHz, toSampleCount(durationSeconds), (seconds) =>
    Math.min(1, seconds / FADE_SECONDS, (durationSeconds - seconds) / FADE_SECONDS),
  );
}

function createSilence(durationSeconds) {
  return Array(toSampleCount(durationSeconds)).fill(0);
}

/** Two beeps of equal pitch. */
function createWarningCue() {
  const beep = createTone(1397, 0.22);
  return [beep, createSilence(0.14), beep].flat();
}

/** A two-tone alarm, higher and longer than the warning, that ends on a held tone. */
function createCycleEndCue() {
  const tonePair = [createTone(2794, 0.16), createTone(2093, 0.16), createSilence(0.04)].flat();
  return [tonePair, tonePair, tonePair, createTone(2794, 0.6)].flat();
}

function createMetronomeLoop() {
  const getOnsetIndex = (clickIndex) => toSampleCount((clickIndex * 60) / METRONOME_BPM);
  return Array.from({ length: CLICK_COUNT }, (_, clickIndex) =>
    createWave(
      CLICK_FREQUENCY_HZ,
      getOnsetIndex(clickIndex + 1) - getOnsetIndex(clickIndex),
      (seconds) => Math.exp(-seconds / CLICK_DECAY_SECONDS),
    ),
  ).flat();
}

/** Writes `samples` as 16-bit mono PCM, normalized to PEAK_SAMPLE_VALUE. */
function writeSound(fileName, samples) {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const gain = peak === 0 ? 0 : PEAK_SAMPLE_VALUE / peak;
  const pcmSamples = samples.map((sample) => Math.round(sample * gain));
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', pcmSamples);
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), waveFile.toBuffer());
}

writeSound('cycle_warning.wav', createWarningCue());
writeSound('cycle_end.wav', createCycleEndCue());
writeSound('metronome.wav', createMetronomeLoop());
writeSound('silence.wav', createSilence(0.2));
