import { clsx } from 'clsx';
import { useField, useFormikContext, type FieldInputProps } from 'formik';
import { useId, type AriaAttributes, type ReactNode } from 'react';
import type { IconType } from 'react-icons';

export interface FieldProps {
  name: string;
  label: string;
  icon?: IconType;
  /** Shows under the field while it has no error. */
  hint?: string;
  /** Replaces the schema's words for an error. */
  errorText?: string;
}

/** Errors wait for the first submit, so that nobody is corrected mid-word. */
export function useEntry(name: string) {
  const [input, { error }] = useField<string>(name);
  return { input, error: useFormikContext().submitCount > 0 ? error : undefined };
}

export function FieldNote({ id, error, hint }: { id?: string; error?: string; hint?: string }) {
  return (
    <p
      id={id}
      className={clsx('mt-1.5 text-xs font-medium empty:hidden', error ? 'text-redText' : 'text-secondary')}
    >
      {error ?? hint}
    </p>
  );
}

type Control = FieldInputProps<string> & AriaAttributes & { id: string };

/** A control with its label above, its icon beside it and its error below. */
export function Labelled({
  name,
  label,
  icon: Icon,
  hint,
  errorText,
  children,
}: FieldProps & { children: (control: Control) => ReactNode }) {
  const id = useId();
  const noteId = useId();
  const { input, error } = useEntry(name);
  return (
    <div className="min-w-0">
      <label htmlFor={id} className="mb-2 block text-sm font-semibold">
        {label}
      </label>
      <div className={clsx('well', error && '!border-redText !text-redText')}>
        {Icon && <Icon aria-hidden size={20} className="shrink-0" />}
        {children({ ...input, id, 'aria-invalid': Boolean(error), 'aria-describedby': noteId })}
      </div>
      <FieldNote id={noteId} error={error && (errorText ?? error)} hint={hint} />
    </div>
  );
}
