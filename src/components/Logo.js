import Svg, { Path, Rect } from 'react-native-svg';

import { LOGO } from '../constants';
import usePalette from '../hooks/usePalette';

export default function Logo({ size }) {
  const palette = usePalette();
  const { viewBoxSize, cornerRadius, strokeWidth, paths } = LOGO;

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`} aria-hidden>
      <Rect width={viewBoxSize} height={viewBoxSize} rx={cornerRadius} fill={palette.accentFill} />
      <Path
        d={paths.join(' ')}
        fill="none"
        stroke={palette.onFill}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
