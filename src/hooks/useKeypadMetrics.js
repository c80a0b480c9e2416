import { SPACING, TARGET_SIZE } from '../constants';
import useFrame from './useFrame';

const REGULAR_METRICS = { gap: SPACING.small, keyHeight: 54, displayHeight: 88, maxFontSize: 46 };
const COMPACT_METRICS = {
  gap: SPACING.tiny,
  keyHeight: TARGET_SIZE.regular,
  displayHeight: 66,
  maxFontSize: 34,
};

/** Returns the sizes of Keypad and QuantityDisplay. The compact ones fit a 360 × 640 screen. */
export default function useKeypadMetrics() {
  return useFrame().isCompact ? COMPACT_METRICS : REGULAR_METRICS;
}
