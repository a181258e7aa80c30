import { dayAndTime, timeLabel } from '@floodlit/league/calendar';
import { SeasonRules } from '@floodlit/league/office';
import { delaysFor } from '@floodlit/league/schedule';
import { useField } from 'formik';
import { typedNumber } from '@/shared/forms';
import { counted, Effects } from '@/shared/ui';
import { useSeasonMatches, useTimeZone } from '@/state';

/** In the rules' form: the kick-offs that saving longer halves would put back. */
export function LongerHalves({ savedMinutes }: { savedMinutes: number }) {
  const timeZone = useTimeZone();
  const matches = useSeasonMatches().data ?? [];
  const [{ value }] = useField<string>('periodMinutes');
  const minutes = SeasonRules.shape.periodMinutes.safeParse(typedNumber(value)).data ?? 0;
  const delays = minutes > savedMinutes ? delaysFor(matches, minutes) : [];
  const [first] = delays;
  if (!first) return null;
  return (
    <Effects
      of={[
        `Puts back ${counted(delays.length, 'kick-off')}, so that no matches overlap.`,
        `The first moves from ${dayAndTime(first.match.scheduledKickoff, timeZone)} to ${timeLabel(first.scheduledKickoff, timeZone)}.`,
        'Shorter halves later won’t bring them forward again.',
      ]}
    />
  );
}
