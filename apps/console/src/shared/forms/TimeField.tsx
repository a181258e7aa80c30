import { dayAndTime, dayLabel, timeLabel } from '@floodlit/league/calendar';
import { instantAt } from '@floodlit/league/zoned';
import { useTimeZone } from '@/state';
import { TextField } from './inputs';
import { useEntry, type FieldProps } from './Labelled';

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
  const timeZone = useTimeZone();
  const zone = timeZone.replaceAll('_', ' ');
  // Said back in words, since the browser may put the month before the day.
  const typed = instantAt(useEntry(field.name).input.value, timeZone);
  return (
    <TextField
      type="datetime-local"
      hint={typed ? `${dayAndTime(typed, timeZone)}, league time (${zone})` : `League time (${zone})`}
      errorText={`Give a date and a time that exist in ${zone}.`}
      {...field}
    />
  );
}
