import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Phones' screen readers do not speak an alert that appears, as browsers' do. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
