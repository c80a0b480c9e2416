import { memoizeByReference } from '../domain/memoize';
import usePalette from './usePalette';

const getMemoizedFactory = memoizeByReference((createStyles) => memoizeByReference(createStyles));

/** Returns `createStyles(palette)`, computed once a theme and shared by all instances. */
export default function useStyleSheet(createStyles) {
  return getMemoizedFactory(createStyles)(usePalette());
}
