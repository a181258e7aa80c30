import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect } from 'react';

/** Lets the last tab's layout, and whatever has been waiting, go before the next tab. */
const PAUSE_MS = 100;

interface Props {
  drawn: number;
  onNext: (count: number) => void;
}

/** Asks for one more tab after each is drawn. React draws a transition in slices, and drops it for a tap or a goal. */
export function DrawAhead({ drawn, onNext }: Props) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(() => startTransition(() => onNext(drawn + 1)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isFocused, drawn, onNext]);
  return null;
}
