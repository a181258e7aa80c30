import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { accountRoutes, PasswordChange } from '@floodlit/league/accounts';
import type { ScreenProps } from '@/shared/routing';
import { Button, Notice } from '@/shared/ui';
import { TextField } from '@/shared/ui/TextField';
import { useAction } from '@/shared/useAction';
import { useForm } from '@/shared/useForm';
import { account, api } from '@/state';
import { ResetStep } from './ResetStep';

export function NewPasswordScreen({ route }: ScreenProps<'NewPassword'>) {
  const { email } = route.params;
  const password = useRef<TextInput>(null);
  const form = useForm({
    schema: PasswordChange,
    initialValues: { email, code: '', password: '' },
    onSubmit: account.setPassword,
  });
  const resend = useAction(() => api.call(accountRoutes.requestCode, { body: { email } }));

  return (
    <ResetStep
      step={2}
      title="Check your inbox"
      lead={`If ${email} belongs to a member, a code is on its way. It works for 15 minutes.`}
      failure={form.failure}
      action={<Button label="Save and sign in" busy={form.busy} onPress={form.submit} />}
    >
      <TextField
        {...form.field('code')}
        label="Code"
        icon="keypad-outline"
        placeholder="Eight digits"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
      />
      <TextField
        {...form.field('password')}
        ref={password}
        secret
        label="New password"
        icon="lock-closed-outline"
        hint="At least 8 characters. Your other devices will be signed out."
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Button
        kind="link"
        label="Send a new code"
        busy={resend.busy}
        className="self-start"
        onPress={resend.run}
      />
      {resend.failure ? <Notice message={resend.failure} /> : null}
      {resend.done && (
        <Notice
          tone="green"
          icon="checkmark-circle-outline"
          message="Use the code in the newest e-mail. We send at most three an hour."
        />
      )}
    </ResetStep>
  );
}
