import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader announce `message` when it changes. iOS has no live regions. */
export default function useChangeAnnouncement(message) {
  const previousMessageRef = useRef(message);

  useEffect(() => {
    if (message && message !== previousMessageRef.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessageRef.current = message;
  }, [message]);
}
