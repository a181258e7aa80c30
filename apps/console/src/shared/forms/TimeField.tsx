import { dayLabel, timeLabel } from '@floodlit/league/calendar';
import { instantAt } from '@floodlit/league/zoned';
import { useTimeZone } from '../../state';
import { TextField } from './inputs';
import type { FieldProps } from './Labelled';

/** Converts between instants and a TimeField's text, which is in the league's zone whatever the browser's. */
export function useLeagueTime() {
  const timeZone = useTimeZone();
  const toText = (moment: string | number) =>
    `${dayLabel(moment, timeZone, 'yyyy-MM-dd')}T${timeLabel(moment, timeZone)}`;
  return {
    toText,
    /** Text that still shows `was` gives it back exactly, with the seconds that the field can't show. */
    toInstant: (text: string, was?: string) =>
      was && toText(was) === text ? was : instantAt(text, timeZone),
  };
}

export function TimeField(field: FieldProps) {
  const zone = useTimeZone().replaceAll('_', ' ');
  return (
    <TextField
      type="datetime-local"
      hint={`League time (${zone})`}
      errorText={`Give a date and a time that exist in ${zone}.`}
      {...field}
    />
  );
}
