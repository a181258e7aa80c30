import { useAction } from '@floodlit/hooks/writes';
import {
  Formik,
  getIn,
  setIn,
  useFormikContext,
  type FormikErrors,
  type FormikHelpers,
  type FormikValues,
} from 'formik';
import { createContext, use, type ComponentProps, type ReactNode } from 'react';
import type { z } from 'zod';
import { Button, Callout, SaveStatus } from '../ui';

export type Submitted<Values> = Pick<FormikHelpers<Values>, 'setValues'> & { values: Values };

export interface FormProps<Values, Body> {
  /** The route's own body schema, so that the form and the server refuse the same input. */
  schema: z.ZodType<Body>;
  initial: Values;
  /** Turns what was typed into what the schema takes, under the same names. */
  read?: (values: Values) => unknown;
  /** If it rejects, the form shows why and keeps what was typed. */
  onSubmit: (body: Body, form: Submitted<Values>) => unknown;
}

const Failure = createContext<string | undefined>(undefined);

/** Holds a form's state for the fields inside it. */
export function FormState<Values extends FormikValues, Body>({
  schema,
  initial,
  read = (values) => values,
  onSubmit,
  children,
}: FormProps<Values, Body> & { children: ReactNode }) {
  const { run, failure } = useAction(onSubmit);

  function firstErrors(values: Values) {
    let errors: FormikErrors<Values> = {};
    for (const { path, message } of schema.safeParse(read(values)).error?.issues ?? []) {
      const name = path.join('.') || 'form';
      if (!getIn(errors, name)) errors = setIn(errors, name, message);
    }
    return errors;
  }

  return (
    <Formik
      initialValues={initial}
      validate={firstErrors}
      onSubmit={(values, { setValues }) => run(schema.parse(read(values)), { values, setValues })}
    >
      <Failure value={failure}>{children}</Failure>
    </Formik>
  );
}

/** The form's main button, under the reason why its last try failed. */
export function Submit(button: ComponentProps<typeof Button>) {
  const { isSubmitting, isValid, submitCount } = useFormikContext();
  const failure = use(Failure);
  return (
    <>
      {submitCount > 0 && !isValid ? (
        <Callout>Check the fields marked in red.</Callout>
      ) : (
        <SaveStatus busy={isSubmitting} failure={failure} />
      )}
      <Button type="submit" busy={isSubmitting} {...button} />
    </>
  );
}
