import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text` to screen readers whenever it changes to a non-empty value. */
export default function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
