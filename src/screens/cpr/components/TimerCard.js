import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components';
import { SPACING } from '../../../constants';
import { getCprStatus } from '../../../domain/cpr/session';
import { useClockStore } from '../../../hooks/useStores';
import useStyleSheet from '../../../hooks/useStyleSheet';
import { isCycleEnding } from '../../../i18n/timerDisplay';
import usePanelMetrics from '../hooks/usePanelMetrics';
import CprStatistics from './CprStatistics';
import MetronomeButton from './MetronomeButton';
import TimerDial from './TimerDial';

/** Below this content height the ring is omitted and each statistic takes one line. */
const DENSE_HEIGHT_THRESHOLD = 126;

/** Takes the height that the buttons leave, and sizes its dial to fit. */
export default function TimerCard({ session, overview }) {
  const styles = useStyleSheet(createStyles);
  const { cardPadding, maxCardHeight, maxDialSize } = usePanelMetrics();
  const [contentHeight, setContentHeight] = useState(maxDialSize);
  const isEnding = useClockStore(({ nowMs }) => isCycleEnding(getCprStatus(session, nowMs)));
  const isDense = contentHeight < DENSE_HEIGHT_THRESHOLD;

  return (
    <Card
      isPadded={false}
      style={[styles.card, { height: maxCardHeight }, isEnding && styles.ending]}
    >
      <View
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
        style={[styles.content, { inset: cardPadding }]}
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
    card: { flexShrink: 1 },
    ending: { backgroundColor: palette.tones.red.tint, borderColor: palette.tones.red.foreground },
    // Absolute, so that the dial follows the card's height and never determines it.
    content: {
      position: 'absolute',
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.medium,
    },
    metronome: { position: 'absolute', top: 0, right: 0 },
  });
