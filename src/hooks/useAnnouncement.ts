import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads each new `message` aloud. TalkBack skips a live region that has just been mounted. */
export const useAnnouncement = (message: string | null): void => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
};
