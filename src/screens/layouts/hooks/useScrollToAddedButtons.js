import { useEffect, useRef } from 'react';

// By then the sheet has closed and the grid has measured its new tiles.
const SCROLL_DELAY_MS = 400;

/** Scrolls the view of scrollViewRef to its end, where new buttons are, when buttonCount grows. */
export default function useScrollToAddedButtons(scrollViewRef, buttonCount) {
  const previousCountRef = useRef(buttonCount);

  useEffect(() => {
    const hasGrown = buttonCount > previousCountRef.current;
    previousCountRef.current = buttonCount;
    if (!hasGrown) return undefined;

    const timeoutId = setTimeout(() => scrollViewRef.current?.scrollToEnd(), SCROLL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [scrollViewRef, buttonCount]);
}
