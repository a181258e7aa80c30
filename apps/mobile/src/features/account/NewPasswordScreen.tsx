import { useAction } from '@floodlit/hooks/writes';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { accountRoutes, PasswordChange } from '@floodlit/league/accounts';
import type { ScreenProps } from '@/shared/routing';
import { Button, Callout, Text } from '@/shared/ui';
import { TextField } from '@/shared/ui/TextField';
import { useForm } from '@/shared/useForm';
import { account, api } from '@/state';
import { NewPasswordField } from './NewPasswordField';
import { ResetStep } from './ResetStep';

export function NewPasswordScreen({ route }: ScreenProps<'NewPassword'>) {
  const { email } = route.params;
  const password = useRef<TextInput>(null);
  const form = useForm({
    schema: PasswordChange,
    initialValues: { email, code: '', password: '' },
    onSubmit: account.setPassword,
  });
  const resend = useAction(() => {
    form.startOver('code');
    return api.call(accountRoutes.requestCode, { body: { email } });
  });

  return (
    <ResetStep
      step={2}
      title="Check your inbox"
      lead={`If ${email} belongs to a member, we'll e-mail it a code, which works for 15 minutes.`}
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
      <NewPasswordField {...form.field('password')} ref={password} onSubmitEditing={form.submit} />
      <Text variant="label" tone="secondary" className="pt-2">
        No e-mail after a few minutes? Check your spam folder, then send a new code. If none comes, ask the
        league admin which address they have for you.
      </Text>
      <Button
        kind="link"
        label="Send a new code"
        busy={resend.busy}
        className="self-start"
        onPress={resend.run}
      />
      {resend.failure ? <Callout message={resend.failure} /> : null}
      {resend.done && (
        <Callout
          tone="green"
          icon="checkmark-circle-outline"
          message="Use the newest e-mail. After three in an hour, we send at most one every ten minutes."
        />
      )}
    </ResetStep>
  );
}
