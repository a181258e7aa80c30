import { PasswordChange, type PasswordLink } from '@floodlit/league/accounts';
import { Form } from 'formik';
import { EmailField, FormState, SecretField, Submit } from '@/shared/forms';
import { Button } from '@/shared/ui';
import { api, openSession } from '@/state';

export const NewPasswordField = () => (
  <SecretField
    name="password"
    label="New password"
    hint="At least 8 characters. Your other devices will be signed out."
    autoComplete="new-password"
  />
);

/** What an e-mailed link opens. */
export function PasswordLinkForm({ link, onClose }: { link: PasswordLink; onClose: () => void }) {
  async function setPassword({ password }: { password: string }) {
    await api.setPassword({ ...link, password });
    await openSession();
    onClose();
  }
  return (
    <FormState
      schema={PasswordChange.pick({ password: true })}
      initial={{ email: link.email, password: '' }}
      onSubmit={setPassword}
    >
      <Form noValidate className="grid grid-cols-1 gap-4 motion-safe:animate-rise">
        <h2 className="text-[1.375rem] font-extrabold tracking-tight">Choose a password</h2>
        <EmailField autoComplete="username" readOnly />
        <NewPasswordField />
        <Submit className="mt-2">Save and sign in</Submit>
        <Button kind="link" className="-mt-2 justify-self-center" onClick={onClose}>
          Cancel
        </Button>
      </Form>
    </FormState>
  );
}
