import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { getLatestCue, WARNING_THRESHOLD_MS } from '../../src/domain/cpr/cues';
import useAnnouncement from '../../src/hooks/useAnnouncement';
import usePalette from '../../src/hooks/usePalette';
import { useClockStore } from '../../src/hooks/useStores';
import { MESSAGES } from '../../src/i18n';
import { useEndpointStore } from '../hooks/useWatchStores';

const RING_APPEARANCE = {
  warning: { tone: 'amber', borderWidth: 3, durationMs: WARNING_THRESHOLD_MS },
  cycleEnd: { tone: 'red', borderWidth: 5, durationMs: 4000 },
};

/** The visible part of each CPR cue: a ring along the edge of every screen. Touches pass through it. */
export default function CueRing() {
  const palette = usePalette();
  const session = useEndpointStore((state) => state.display.cprSession);
  const cue = useClockStore(useShallow(({ nowMs }) => findRingCue(session, nowMs)));
  const cueText = cue && MESSAGES.cpr.formatCue(cue);
  useAnnouncement(cueText);
  if (!cue) return null;

  const { tone, borderWidth } = RING_APPEARANCE[cue.kind];
  const borderColor = palette.tones[tone].foreground;
  return (
    <View role="alert" aria-label={cueText} style={[styles.ring, { borderColor, borderWidth }]} />
  );
}

function findRingCue(session, nowMs) {
  const cue = getLatestCue(session, nowMs);
  return cue && nowMs - cue.timeMs < RING_APPEARANCE[cue.kind].durationMs ? cue : null;
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', inset: 0, borderRadius: '50%', pointerEvents: 'none' },
});
