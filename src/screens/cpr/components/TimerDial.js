import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components';
import { useConfigStore } from '../../../hooks/useStores';
import { getTimerDisplay } from '../../../i18n/timerDisplay';
import useCprStatus from '../hooks/useCprStatus';
import TimerRing from './TimerRing';

const WIDTH_WITHOUT_RING = 92;
const RING_TEXT_WIDTH_RATIO = 0.7;
const CHARACTER_WIDTH_EM = 0.53;

export default function TimerDial({ session, size, hasRing }) {
  const cycleSeconds = useConfigStore((state) => state.settings.cycleSeconds);
  const status = useCprStatus(session);
  const { tone, heading, time, caption, label } = getTimerDisplay(status, cycleSeconds);
  const isNeutral = tone === 'teal' || tone === 'slate';
  const width = hasRing ? size : WIDTH_WITHOUT_RING;
  const textWidth = hasRing ? size * RING_TEXT_WIDTH_RATIO : width;
  const fontSize = Math.floor(textWidth / (Math.max(time.length, 4.3) * CHARACTER_WIDTH_EM));

  return (
    <View style={[styles.dial, { width, height: size }]}>
      {hasRing && <TimerRing status={status} tone={tone} size={size} />}
      <AppText variant="sectionLabel" color="onSurfaceVariant" isFixedSlot>
        {heading}
      </AppText>
      <AppText
        variant="countdown"
        role="timer"
        aria-label={`${label} ${time}`}
        color={isNeutral ? 'onSurface' : tone}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.12) }}
      >
        {time}
      </AppText>
      <AppText
        variant={isNeutral ? 'caption' : 'captionStrong'}
        color={isNeutral ? 'onSurfaceVariant' : tone}
        isFixedSlot
      >
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
});
