import { startTransition, useState } from 'react';

import { TARGET_SIZE } from '../constants';
import useFrame from './useFrame';
import useTimeout from './useTimeout';

const MIN_ROW_HEIGHT = TARGET_SIZE.gloved;

// BottomSheet can fail to open on a busy JavaScript thread, so this delay exceeds its animation.
const DEFERRAL_MS = 250;

/**
 * Returns one screen of `items`, in rows of columnCount, and all of them after DEFERRAL_MS. For a
 * list of bounded length, whose off-screen rows must not delay its first frame.
 */
export default function useDeferredItems(items, columnCount = 1) {
  const initialCount = Math.ceil(useFrame().height / MIN_ROW_HEIGHT) * columnCount;
  const [isComplete, setIsComplete] = useState(items.length <= initialCount);

  useTimeout(!isComplete, DEFERRAL_MS, () => startTransition(() => setIsComplete(true)));

  return isComplete ? items : items.slice(0, initialCount);
}
