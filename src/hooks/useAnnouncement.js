import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has screen readers speak each new `message`. VoiceOver ignores `aria-live`. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
