import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { resolveColor } from '../constants';
import usePalette from '../hooks/usePalette';

/** A decorative Ionicons glyph. `color` names a palette token or a tone. */
export default memo(function Icon({ name, size = 20, color = 'onSurface' }) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={resolveColor(palette, color)} aria-hidden />;
});
