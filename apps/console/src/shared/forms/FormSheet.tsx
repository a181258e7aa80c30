import { Form, useFormikContext, type FormikValues } from 'formik';
import { useId, useState } from 'react';
import { Sheet, toast, type SheetProps } from '../ui';
import { FormState, Submit, type FormProps } from './Form';

interface FrameProps extends SheetProps {
  /** The main button. */
  action: string;
}

function Frame({ action, children, ...sheet }: FrameProps) {
  const id = useId();
  const { dirty } = useFormikContext();
  return (
    <Sheet {...sheet} hasChanges={dirty} footer={<Submit form={id}>{action}</Submit>}>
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
}: FormProps<Values, Body> & FrameProps & { done: string }) {
  // The record may change under an open form, which is no change of the admin's.
  const [opened] = useState(initial);
  async function submit(body: Body) {
    await onSubmit(body);
    frame.onClose();
    toast(done);
  }
  return (
    <FormState schema={schema} initial={opened} read={read} onSubmit={submit}>
      <Frame {...frame} />
    </FormState>
  );
}
