import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { announce } from '@/shared/senses';

/** Gives a screen reader the message each time that `value` changes while the screen is in front. */
export function useSpokenChange(value: string | number, message: string | undefined) {
  const navigation = useNavigation();
  const last = useRef(value);
  useEffect(() => {
    if (last.current !== value && message && navigation.isFocused()) announce(message);
    last.current = value;
  }, [value, message, navigation]);
}
