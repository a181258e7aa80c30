import { dayLabel } from '@floodlit/league/calendar';
import { roundCount, SCHEDULE_LIMITS, ScheduleEntry, timesNeeded } from '@floodlit/league/schedule';
import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import { FieldArray, Form, useFormikContext } from 'formik';
import { useEffect, type ReactNode } from 'react';
import { IoAdd, IoClose } from 'react-icons/io5';
import {
  ChoiceField,
  clubChoices,
  FieldNote,
  SelectField,
  Submit,
  TextField,
  useEntry,
} from '@/shared/forms';
import { Button, counted, IconButton, Section } from '@/shared/ui';
import { useSeason, useTimeZone } from '@/state';
import { usePlayingClubs } from './clubs';
import { typedPlans, type PlanValues } from './planForm';

/** A date said back in words, since the browser may put the month before the day. */
const inWords = (day: string) =>
  ScheduleEntry.shape.firstDate.safeParse(day).success ? dayLabel(day, 'UTC', 'EEEE d MMMM yyyy') : undefined;

interface ListProps {
  name: 'times' | 'skipDates' | 'avoid';
  /** What one item is called. */
  noun: string;
  blank: unknown;
  className?: string;
  children: (index: number) => ReactNode;
}

function ListField({ name, noun, blank, className, children }: ListProps) {
  const { values, resetForm } = useFormikContext<PlanValues>();
  const items = values[name];
  // A reset forgets earlier submits, after which the blank would at once be marked as wrong.
  const add = () => resetForm({ values: { ...values, [name]: [...items, blank] } });
  return (
    <FieldArray name={name}>
      {(list) => (
        <>
          <div className={clsx('grid gap-3 empty:hidden', className)}>
            {items.map((_, index) => (
              <div key={index} className="grid grid-cols-[minmax(0,1fr)_auto] items-start">
                {children(index)}
                <IconButton
                  icon={IoClose}
                  label={`Remove ${noun} ${index + 1}`}
                  className="-mr-2 mt-[calc(1.25rem+11px)] text-secondary"
                  onClick={() => list.remove(index)}
                />
              </div>
            ))}
          </div>
          {items.length < SCHEDULE_LIMITS[name] && (
            <Button kind="link" icon={IoAdd} className="self-start" onClick={add}>
              Add a {noun}
            </Button>
          )}
        </>
      )}
    </FieldArray>
  );
}

export function PlanFields({ periodMinutes }: { periodMinutes: number }) {
  const clubs = usePlayingClubs();
  const zone = useTimeZone().replaceAll('_', ' ');
  const seasonId = useSeason().id;
  const { values } = useFormikContext<PlanValues>();
  useEffect(() => {
    typedPlans.set(seasonId, values);
  }, [seasonId, values]);

  const { firstDate, times, skipDates } = values;
  const slots = useEntry('slots');
  const firstDay = inWords(firstDate);
  const weeksIn = (legs: number) => counted(roundCount(clubs.length, legs), 'week');
  return (
    <Form noValidate className="grid grid-cols-1 gap-5">
      <div className="grid gap-4 sm:grid-cols-2">
        <TextField
          type="date"
          name="firstDate"
          label="First match day"
          hint={firstDay ? `Weekly from ${firstDay}` : 'Matches are on this weekday, every week.'}
          errorText="Choose the first match day."
        />
        <ChoiceField
          name="legs"
          label="Clubs meet"
          options={{ 1: `Once · ${weeksIn(1)}`, 2: `Twice · ${weeksIn(2)}` }}
        />
      </div>

      <Section title="Kick-off times" detail={zone}>
        <FieldNote
          error={slots.error}
          hint={`${clubs.length} clubs need ${counted(timesNeeded(clubs.length), 'time')} on the two arenas. A match lasts ${2 * periodMinutes} minutes.`}
        />
        <ListField
          name="times"
          noun="time"
          blank=""
          className="grid-cols-[repeat(auto-fill,minmax(10.5rem,1fr))]"
        >
          {(index) => <TextField type="time" name={`times.${index}`} label={`Kick-off ${index + 1}`} />}
        </ListField>
      </Section>

      <Section title="Weeks off" detail="Each makes the season a week longer">
        <ListField name="skipDates" noun="week off" blank="" className="sm:grid-cols-2">
          {(index) => (
            <TextField
              type="date"
              name={`skipDates.${index}`}
              label={`Week off ${index + 1}`}
              min={firstDate}
              step={firstDate ? 7 : 1}
              hint={inWords(skipDates[index] ?? '')}
            />
          )}
        </ListField>
      </Section>

      <Section title="Clubs’ wishes" detail="Met as far as is fair to the others">
        <ListField name="avoid" noun="wish" blank={{ clubId: '', time: '' }}>
          {(index) => (
            <div className="grid grid-cols-[minmax(0,1fr)_6.5rem] gap-2">
              <SelectField name={`avoid.${index}.clubId`} label="Club" {...clubChoices(clubs)} />
              <SelectField
                name={`avoid.${index}.time`}
                label="Avoids"
                options={{ '': 'Time', ...Object.fromEntries(compact(times).map((time) => [time, time])) }}
                errorText="Choose a time."
              />
            </div>
          )}
        </ListField>
      </Section>

      <Submit>Preview fixtures</Submit>
    </Form>
  );
}
