import { Form, useFormikContext, type FormikValues } from 'formik';
import { useId, useState } from 'react';
import { Sheet, toast, type SheetProps } from '../ui';
import { FormState, Submit, type FormProps, type Submitted } from './Form';

interface FrameProps extends SheetProps {
  /** The main button. */
  action: string;
  /** Draws that button in red. */
  danger?: boolean;
}

export type FormSheetProps<Values, Body> = FormProps<Values, Body> & FrameProps & { done: string };

function Frame({ action, danger, children, ...sheet }: FrameProps) {
  const id = useId();
  const { dirty } = useFormikContext();
  return (
    <Sheet
      {...sheet}
      hasChanges={dirty}
      footer={
        <Submit form={id} kind={danger ? 'danger' : 'primary'}>
          {action}
        </Submit>
      }
    >
      <Form id={id} noValidate className="grid grid-cols-1 gap-4">
        {children}
      </Form>
    </Sheet>
  );
}

/** A form in a sheet, which closes and says `done` once it is saved. */
export function FormSheet<Values extends FormikValues, Body>({
  schema,
  initial,
  read,
  onSubmit,
  done,
  ...frame
}: FormSheetProps<Values, Body>) {
  // Fixed as the form opens, so that someone else's change doesn't count as an unsaved edit.
  const [opened] = useState(initial);
  async function submit(body: Body, form: Submitted<Values>) {
    await onSubmit(body, form);
    frame.onClose();
    toast(done);
  }
  return (
    <FormState schema={schema} initial={opened} read={read} onSubmit={submit}>
      <Frame {...frame} />
    </FormState>
  );
}
