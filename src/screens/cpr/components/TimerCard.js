import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components';
import { BORDER_WIDTH, SPACING } from '../../../constants';
import { getCprStatus } from '../../../domain/cpr/session';
import useFrame from '../../../hooks/useFrame';
import { useClockStore } from '../../../hooks/useStores';
import useStyleSheet from '../../../hooks/useStyleSheet';
import { isCycleEnding } from '../timerDisplay';
import CprStatistics from './CprStatistics';
import MetronomeButton from './MetronomeButton';
import TimerDial from './TimerDial';

const PADDING = 10;
const INSET = 2 * (PADDING + BORDER_WIDTH);
const DIAL_WIDTH_RATIO = 0.47;
const MAX_DIAL_SIZE = 260;
const MIN_CONTENT_HEIGHT = 78;

/** Below this content height the ring is omitted and each statistic takes one line. */
const DENSE_HEIGHT_THRESHOLD = 126;

/** Takes the height that the buttons leave, and sizes its dial to fit. */
export default function TimerCard({ session, overview }) {
  const styles = useStyleSheet(createStyles);
  const maxDialSize = Math.min(
    Math.round(useFrame().contentWidth * DIAL_WIDTH_RATIO),
    MAX_DIAL_SIZE,
  );
  const [contentHeight, setContentHeight] = useState(maxDialSize);
  const isEnding = useClockStore(({ nowMs }) => isCycleEnding(getCprStatus(session, nowMs)));
  const isDense = contentHeight < DENSE_HEIGHT_THRESHOLD;

  return (
    <Card
      isPadded={false}
      style={[styles.card, { maxHeight: maxDialSize + INSET }, isEnding && styles.ending]}
    >
      <View
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
        style={styles.content}
      >
        <TimerDial session={session} size={contentHeight} hasRing={!isDense} />
        <CprStatistics
          session={session}
          overview={overview}
          height={contentHeight}
          isDense={isDense}
        />
        <MetronomeButton style={styles.metronome} />
      </View>
    </Card>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    // The high flexGrow gives the card its maxHeight before any button grows.
    card: { flexGrow: 100, minHeight: MIN_CONTENT_HEIGHT + INSET },
    ending: { backgroundColor: palette.tones.red.tint, borderColor: palette.tones.red.foreground },
    // Absolute, so that the dial follows the card's height and never determines it.
    content: {
      position: 'absolute',
      inset: PADDING,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.medium,
    },
    metronome: { position: 'absolute', top: 0, right: 0 },
  });
