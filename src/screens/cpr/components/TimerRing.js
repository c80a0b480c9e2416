import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import usePalette from '../../../hooks/usePalette';

const STROKE_WIDTH = 7;
const RING_RADIUS = 50 - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const DASH_LENGTH = CIRCUMFERENCE / 80;
const CIRCLE_PROPS = { cx: 50, cy: 50, r: RING_RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

/**
 * The remaining part of the cycle while running, dashed while paused, and complete after ROSC. It
 * steps once a tick, because a continuous animation would keep the device busy for the whole arrest.
 */
export default function TimerRing({ status, tone, size }) {
  const palette = usePalette();
  const { foreground, border } = palette.tones[tone];
  const { state, remainingMs, cycleDurationMs } = status;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.rotated]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {state === 'idle' && <Circle {...CIRCLE_PROPS} stroke={palette.outline} />}
        {state === 'rosc' && <Circle {...CIRCLE_PROPS} stroke={foreground} />}
        {state === 'paused' && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={foreground}
            strokeDasharray={[DASH_LENGTH, DASH_LENGTH]}
          />
        )}
        {state === 'running' && (
          <>
            <Circle {...CIRCLE_PROPS} stroke={tone === 'red' ? border : palette.outline} />
            <Circle
              {...CIRCLE_PROPS}
              stroke={foreground}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * remainingMs) / cycleDurationMs, CIRCUMFERENCE]}
            />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  rotated: { transform: [{ rotate: '-90deg' }] },
});
