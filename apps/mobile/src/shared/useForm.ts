import { useAction } from '@floodlit/hooks/writes';
import { useFormik } from 'formik';
import type { z } from 'zod';

interface Options<Values, Parsed> {
  /** The route's own body schema, so that the form and the server refuse the same input. */
  schema: z.ZodType<Parsed>;
  initialValues: Values;
  /** If it rejects, its message becomes `failure` and what was typed stays. */
  onSubmit: (values: Parsed) => Promise<unknown>;
  /** For a form in a sheet. */
  open?: boolean;
}

export function useForm<Values extends Record<string, string>, Parsed>({
  schema,
  initialValues,
  onSubmit,
  open,
}: Options<Values, Parsed>) {
  const { run, busy, failure, reset } = useAction(onSubmit, { open });
  const form = useFormik<Record<string, string>>({
    initialValues,
    validate: (values) => {
      const issues = schema.safeParse(values).error?.issues ?? [];
      // Reversed, so that each field keeps its first message.
      return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]).reverse());
    },
    onSubmit: (values) => run(schema.parse(values)),
  });

  return {
    values: form.values as Values,
    busy,
    failure,
    submit: () => void form.submitForm(),
    /** Empties one field, and forgets every error. */
    startOver: (name: keyof Values & string) => {
      reset();
      form.setFormikState((state) => ({ ...state, values: { ...state.values, [name]: '' }, submitCount: 0 }));
    },
    /** Props for a TextField. Errors wait for the first submit, so that nobody is corrected mid-word. */
    field: (name: keyof Values & string) => ({
      value: form.values[name],
      error: form.submitCount > 0 ? form.errors[name] : undefined,
      onChangeText: (text: string) => void form.setFieldValue(name, text),
    }),
  };
}
