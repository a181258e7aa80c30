import { useNavigation } from '@react-navigation/native';
import { accountRoutes, CodeRequest } from '@floodlit/league/accounts';
import type { ScreenProps } from '@/shared/routing';
import { Button } from '@/shared/ui';
import { useForm } from '@/shared/useForm';
import { api } from '@/state';
import { EmailField } from './EmailField';
import { ResetStep } from './ResetStep';

const FIRST_TIME = {
  title: 'Welcome',
  lead: "If you have joined the league, your account is waiting. Enter the address that you joined with, and we'll send you a code for choosing a password.",
};

const FORGOTTEN = {
  title: 'Get a code',
  lead: "Enter the address that the league has for you, and we'll send you an eight-digit code.",
};

export function RequestCodeScreen({ route }: ScreenProps<'RequestCode'>) {
  const navigation = useNavigation();
  const form = useForm({
    schema: CodeRequest,
    initialValues: { email: route.params.email },
    onSubmit: async (body) => {
      await api.call(accountRoutes.requestCode, { body });
      navigation.navigate('NewPassword', body);
    },
  });

  // Asking again would void the code of someone who left the app to read their e-mail.
  function skipSending() {
    const typed = CodeRequest.safeParse(form.values);
    if (typed.success) navigation.navigate('NewPassword', typed.data);
    else form.submit();
  }

  return (
    <ResetStep
      step={1}
      {...(route.params.isFirstTime ? FIRST_TIME : FORGOTTEN)}
      failure={form.failure}
      action={<Button label="Send code" busy={form.busy} onPress={form.submit} />}
    >
      <EmailField {...form.field('email')} enterKeyHint="send" onSubmitEditing={form.submit} />
      <Button kind="link" label="I already have a code" className="-mt-2 self-start" onPress={skipSending} />
    </ResetStep>
  );
}
