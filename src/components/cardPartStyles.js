import { BORDER_WIDTH, RADIUS } from '../constants';

// A section of a virtualized list has no container, so each of its items draws a part of the Card.

export const CARD_TOP_STYLE = {
  borderTopWidth: BORDER_WIDTH,
  borderTopLeftRadius: RADIUS.card,
  borderTopRightRadius: RADIUS.card,
};

export const CARD_BOTTOM_STYLE = {
  borderBottomWidth: BORDER_WIDTH,
  borderBottomLeftRadius: RADIUS.card,
  borderBottomRightRadius: RADIUS.card,
};

/** Returns the background and the side borders that every part has. */
export function getCardPartStyle(palette) {
  return {
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  };
}
