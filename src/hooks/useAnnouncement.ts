// `aria-live` has no effect on iOS, nor on text on Android, so changes are announced explicitly.

import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` to screen readers when the component appears and whenever it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Announces `message` to screen readers when it changes, but not when the component appears. */
export function useChangeAnnouncement(message: string): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message !== previousMessage.current) {
      previousMessage.current = message;
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
