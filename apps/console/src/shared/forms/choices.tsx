import { useField } from 'formik';
import type { ComponentProps, ReactNode } from 'react';
import { IoCheckmarkCircle, IoChevronDown, IoEllipseOutline } from 'react-icons/io5';
import { FieldNote, Labelled, useEntry, type FieldProps } from './Labelled';

/** The browser's own picker, for use inside a well. `options` maps each value to its label. */
export function Select({
  options,
  ...select
}: ComponentProps<'select'> & { options: Record<string, string> }) {
  return (
    <>
      <select className="!pr-9" {...select}>
        {Object.entries(options).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <IoChevronDown aria-hidden size={18} className="pointer-events-none absolute right-3" />
    </>
  );
}

export const namesById = (records: readonly { id: string; name: string }[]) =>
  Object.fromEntries(records.map(({ id, name }) => [id, name]));

export function SelectField({ options, ...field }: FieldProps & { options: Record<string, string> }) {
  return <Labelled {...field}>{(control) => <Select options={options} {...control} />}</Labelled>;
}

/** A few choices, all in view. */
export function ChoiceField({
  name,
  label,
  hint,
  options,
}: FieldProps & { options: Record<string, ReactNode> }) {
  const { input, error } = useEntry(name);
  return (
    <fieldset className="min-w-0">
      <legend className="mb-2 text-sm font-semibold">{label}</legend>
      <div className="flex flex-wrap gap-2">
        {Object.entries(options).map(([value, content]) => (
          <label key={value} className="option flex-auto">
            <input type="radio" {...input} value={value} checked={input.value === value} />
            {content}
          </label>
        ))}
      </div>
      <FieldNote error={error} hint={hint} />
    </fieldset>
  );
}

/** A box to tick. With a `value`, its field is the list of the values ticked. */
export function CheckField({ name, value, children }: { name: string; value?: string; children: ReactNode }) {
  const [input] = useField({ name, value, type: 'checkbox' });
  const Tick = input.checked ? IoCheckmarkCircle : IoEllipseOutline;
  return (
    <label className="option py-2 pl-3 text-left">
      <input type="checkbox" {...input} />
      {children}
      <Tick aria-hidden size={20} className="shrink-0" />
    </label>
  );
}
