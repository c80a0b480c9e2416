import { SPACING, TARGET_SIZE } from '../../../constants';
import useFrame from '../../../hooks/useFrame';

const REGULAR_METRICS = { gap: SPACING.small, keyHeight: 54, displayHeight: 88, maxFontSize: 46 };
const COMPACT_METRICS = {
  gap: SPACING.tiny,
  keyHeight: TARGET_SIZE.regular,
  displayHeight: 66,
  maxFontSize: 34,
};

/** Returns the sizes of the quantity editor. The compact ones fit a 360 × 640 screen. */
export default function useEditorMetrics() {
  return useFrame().isCompact ? COMPACT_METRICS : REGULAR_METRICS;
}
