import { useEffect } from 'react';
import { Platform } from 'react-native';
import { announce } from '../senses';

/** A browser reads out whatever appears with the role `alert`. VoiceOver and TalkBack must be told. */
export function useSpokenFailure(message: string | undefined) {
  useEffect(() => {
    if (message && Platform.OS !== 'web') announce(message);
  }, [message]);
}
