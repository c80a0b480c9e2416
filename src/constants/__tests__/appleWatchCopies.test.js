import fs from 'node:fs';
import path from 'node:path';

import { WATCH_MESSAGES } from '../../../wear/messages';
import { TONE_COLORS } from '../../domain/colors';
import { MAX_CUE_DELAY_MS, WARNING_THRESHOLD_MS } from '../../domain/cpr/cues';
import { SCHEDULED_CYCLE_COUNT } from '../../domain/cpr/notificationSchedule';
import { DOUBLE_TAP_INTERVAL_MS, LIMITS, UNDO_TIMEOUT_MS } from '../../domain/limits';
import { MESSAGES } from '../../i18n';
import { MAX_ENVELOPE_LENGTH } from '../../sync/envelopes';
import { DARK_PALETTE } from '../palettes';

const WATCH_DIRECTORY = path.join(__dirname, '../../../targets/watch');

/** Returns an object from the first capture group of each match of `pattern` to the second. */
function readSwiftValues(filePath, pattern) {
  const source = fs.readFileSync(path.join(WATCH_DIRECTORY, filePath), 'utf8');
  return Object.fromEntries([...source.matchAll(pattern)].map((match) => match.slice(1)));
}

const toSwiftHex = (color) => color.replace('#', '0x');

describe('the Apple Watch app', () => {
  test.each([
    ['warningThresholdMs', WARNING_THRESHOLD_MS, 'Core/Cpr/CprCue.swift'],
    ['maxDelayMs', MAX_CUE_DELAY_MS, 'Core/Cpr/CprCue.swift'],
    ['scheduledCycleCount', SCHEDULED_CYCLE_COUNT, 'Core/Cpr/CycleEndNotification.swift'],
    ['doubleTapIntervalMs', DOUBLE_TAP_INTERVAL_MS, 'Core/Presentation/TapGuard.swift'],
    ['undoTimeoutMs', UNDO_TIMEOUT_MS, 'Core/Sync/Taps.swift'],
    ['maxEnvelopeLength', MAX_ENVELOPE_LENGTH, 'Core/Sync/Snapshot.swift'],
    ['maxButtonCount', LIMITS.buttonsPerLayout, 'Core/Sync/Snapshot.swift'],
    ['maxAmount', LIMITS.maxQuantity, 'Core/Sync/Snapshot.swift'],
  ])('sets %s to %d', (name, expectedValue, filePath) => {
    const literals = readSwiftValues(filePath, /let (\w+)(?:: \w+)? = ([\d_]+)/g);

    expect(Number(literals[name].replaceAll('_', ''))).toBe(expectedValue);
  });

  test('maps every button color to its tone', () => {
    const tonesByColor = readSwiftValues('Core/Presentation/Tone.swift', /"(#\w+)": \.(\w+)/g);

    const expectedEntries = Object.entries(TONE_COLORS).map(([tone, color]) => [color, tone]);
    expect(tonesByColor).toEqual(Object.fromEntries(expectedEntries));
  });

  test.each(Object.entries(DARK_PALETTE.tones))('has the dark %s tone', (name, tone) => {
    const tones = readSwiftValues('Views/Theme.swift', /case \.(\w+): return \((.+)\)/g);

    expect(tones[name]).toBe(`${toSwiftHex(tone.foreground)}, ${toSwiftHex(tone.tint)}`);
  });

  test.each(['accentFill', 'onSurface', 'onSurfaceMuted'])('has the dark %s', (token) => {
    const colors = readSwiftValues('Views/Theme.swift', /let (\w+) = Color\(rgb: (\w+)\)/g);

    expect(colors[token]).toBe(toSwiftHex(DARK_PALETTE[token]));
  });

  test('has no fixed text of its own but the note about denied alerts', () => {
    const texts = readSwiftValues('Core/Presentation/Messages.swift', /let (\w+) = ("\w.*")/g);
    const messagesJson = JSON.stringify([WATCH_MESSAGES, MESSAGES.cpr, MESSAGES.activeCall]);

    const unmatchedNames = Object.keys(texts).filter((name) => !messagesJson.includes(texts[name]));

    expect(unmatchedNames).toEqual(['alertsDenied']);
  });
});
