import { Refused } from '@floodlit/client/http';
import type { Seen } from '@floodlit/league/api';
import { isEqual, isPlainObject, mapValues } from 'es-toolkit';
import { FormikConsumer, type FormikValues } from 'formik';
import { useState, type ReactNode } from 'react';
import { describeChanges } from '../wording';
import type { Submitted } from './Form';
import { FormSheet, type FormSheetProps } from './FormSheet';
import { useLookup } from './useLookup';

type Replaced = 'initial' | 'read' | 'onSubmit' | 'children';

interface Props<Stored, Values, Body> extends Omit<FormSheetProps<Values, Body>, Replaced> {
  /** Undefined while adding one. */
  record: Stored;
  /** The record's fields that a save writes or relies on. They are sent as `seen`. */
  watched: readonly (keyof NonNullable<Stored> & string)[];
  /** Fetches the record as it is now, or undefined if it has gone. */
  reload: () => Promise<NoInfer<Stored> | undefined>;
  toValues: (record: Stored) => Values;
  read?: (values: Values, record: Stored) => unknown;
  onSubmit: (body: Body & { seen: Seen }) => unknown;
  children: ReactNode | ((values: Values, record: Stored) => ReactNode);
}

/** A lineup says what its author saw by its version, and so has codes of its own. */
const STALE_CODES = ['changed_meanwhile', 'stale_lineup', 'has_lineup'];

/** What was typed, but with the newer value of each field that changed meanwhile. */
function withNewer<Values extends FormikValues>(typed: Values, older: Values, newer: Values): Values {
  return mapValues(newer, (value, name) => {
    if (isEqual(value, older[name])) return typed[name];
    return isPlainObject(value) ? withNewer(typed[name], older[name], value) : value;
  }) as Values;
}

/** A form for a stored record. If someone else changed the record meanwhile, it saves nothing, and shows what changed. */
export function EditSheet<Stored extends object | undefined, Values extends FormikValues, Body>({
  record: opened,
  watched,
  reload,
  toValues,
  read = (values) => values,
  onSubmit,
  children,
  ...sheet
}: Props<Stored, Values, Body>) {
  const [record, setRecord] = useState(opened);
  const lookup = useLookup();
  const watchedIn = (stored: NonNullable<Stored>) =>
    Object.fromEntries(watched.map((field) => [field, Reflect.get(stored, field)]));

  async function submit(body: Body, { setValues }: Submitted<Values>) {
    const seen = record ? watchedIn(record) : undefined;
    try {
      await onSubmit({ ...body, seen });
    } catch (error) {
      if (!seen || !(error instanceof Refused) || !STALE_CODES.includes(error.code)) throw error;
      const newer = await reload();
      if (!newer) throw error;
      setRecord(newer);
      await setValues((typed) => withNewer(typed, toValues(record), toValues(newer)), false);
      const changes = describeChanges(seen, watchedIn(newer), lookup).join(' ');
      throw new Error(
        `Not saved: this was changed while you had it open. ${changes} The form is now up to date, with your other edits kept.`,
        { cause: error },
      );
    }
  }

  return (
    <FormSheet
      {...sheet}
      initial={toValues(record)}
      read={(values) => read(values, record)}
      onSubmit={submit}
    >
      {typeof children === 'function' ? (
        <FormikConsumer>{({ values }) => children(values, record)}</FormikConsumer>
      ) : (
        children
      )}
    </FormSheet>
  );
}
