import type { ReactNode } from 'react';
import { Stepper } from './Stepper';

interface Props {
  /** In order. A week that was called off leaves a gap. */
  weeks: number[];
  week: number;
  onSelect: (week: number) => void;
  children: ReactNode;
}

export function WeekStepper({ weeks, week, onSelect, children }: Props) {
  const earlier = weeks.findLast((other) => other < week);
  const later = weeks.find((other) => other > week);
  return (
    <Stepper
      down={{ label: 'Previous week', onPress: earlier !== undefined && (() => onSelect(earlier)) }}
      up={{ label: 'Next week', onPress: later !== undefined && (() => onSelect(later)) }}
    >
      {children}
    </Stepper>
  );
}
