import { BORDER_WIDTH, SPACING, TARGET_SIZE } from '../../../constants';
import useFrame from '../../../hooks/useFrame';

const BUTTON_ROW_COUNT = 4;
const CARD_PADDING = 10;
const CARD_INSET = 2 * (CARD_PADDING + BORDER_WIDTH);
const DIAL_WIDTH_RATIO = 0.47;
const MIN_DIAL_SIZE = 78;
const MAX_DIAL_SIZE = 260;

/**
 * Returns the panel's sizes. On a short screen the timer card shrinks, down to minPanelHeight; on a
 * tall one the buttons grow. No size depends on the content, so that no button ever moves.
 */
export default function usePanelMetrics() {
  const { contentWidth, isCompact } = useFrame();
  const gap = isCompact ? 6 : SPACING.small;
  const minButtonHeight = isCompact ? TARGET_SIZE.regular : TARGET_SIZE.gloved;
  const maxDialSize = Math.min(Math.round(contentWidth * DIAL_WIDTH_RATIO), MAX_DIAL_SIZE);
  const controlsHeight = gap + TARGET_SIZE.regular + BUTTON_ROW_COUNT * (gap + minButtonHeight);

  return {
    gap,
    minButtonHeight,
    maxDialSize,
    cardPadding: CARD_PADDING,
    maxCardHeight: maxDialSize + CARD_INSET,
    minPanelHeight: MIN_DIAL_SIZE + CARD_INSET + controlsHeight,
  };
}
