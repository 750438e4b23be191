import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function queueAnnouncement(message: string): void {
  if (Platform.OS === 'ios') {
    // By default, VoiceOver cuts off what it is saying.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Has a screen reader speak `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      queueAnnouncement(message);
    }
  }, [message]);
}
