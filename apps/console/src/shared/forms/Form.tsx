import {
  Formik,
  getIn,
  setIn,
  useFormikContext,
  type FormikErrors,
  type FormikHelpers,
  type FormikValues,
} from 'formik';
import type { ComponentProps, ReactNode } from 'react';
import type { z } from 'zod';
import { Button, Notice } from '../ui';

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

/** Holds a form's state for the fields inside it. */
export function FormState<Values extends FormikValues, Body>({
  schema,
  initial,
  read = (values) => values,
  onSubmit,
  children,
}: FormProps<Values, Body> & { children: ReactNode }) {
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
      onSubmit={async (values, { setStatus, setValues }) => {
        setStatus(undefined);
        try {
          await onSubmit(schema.parse(read(values)), { values, setValues });
        } catch (error) {
          setStatus(error);
        }
      }}
    >
      {children}
    </Formik>
  );
}

/** The form's main button, under the reason why its last try failed. */
export function Submit(button: ComponentProps<typeof Button>) {
  const { status, isSubmitting, isValid, submitCount } = useFormikContext();
  return (
    <>
      {submitCount > 0 && !isValid ? (
        <Notice>Check the fields marked in red.</Notice>
      ) : (
        status instanceof Error && <Notice>{status.message}</Notice>
      )}
      <Button type="submit" busy={isSubmitting} {...button} />
    </>
  );
}
