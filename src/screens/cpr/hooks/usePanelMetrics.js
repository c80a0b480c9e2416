import { SPACING, TARGET_SIZE } from '../../../constants';
import useFrame from '../../../hooks/useFrame';

const REGULAR_METRICS = { gap: SPACING.small, minButtonHeight: TARGET_SIZE.gloved };
const COMPACT_METRICS = { gap: 6, minButtonHeight: TARGET_SIZE.regular };

export default function usePanelMetrics() {
  return useFrame().isCompact ? COMPACT_METRICS : REGULAR_METRICS;
}
