import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { View, type TextInput } from 'react-native';
import { Credentials } from '@floodlit/league/accounts';
import { Screen } from '@/shared/frame';
import { Button, Callout } from '@/shared/ui';
import { TextField } from '@/shared/ui/TextField';
import { useForm } from '@/shared/useForm';
import { account, useSessionExpired } from '@/state';
import { InstallHint } from '@/features/install';
import { PrivacyLink } from '@/features/privacy';
import { EmailField } from './EmailField';
import { FloodlightArt } from './FloodlightArt';
import { JoinNote } from './JoinNote';
import { LeagueMark } from './LeagueMark';

export function SignInScreen() {
  const navigation = useNavigation();
  const expired = useSessionExpired();
  const password = useRef<TextInput>(null);
  const form = useForm({
    schema: Credentials,
    initialValues: { email: '', password: '' },
    onSubmit: account.signIn,
  });
  const askForCode = (isFirstTime: boolean) =>
    navigation.navigate('RequestCode', { email: form.values.email, isFirstTime });

  return (
    <Screen heroGrows hero={<FloodlightArt />}>
      <LeagueMark centered />
      {form.failure ? (
        <Callout message={form.failure} />
      ) : (
        expired && (
          <Callout
            tone="yellow"
            icon="time-outline"
            message="Your session has ended. Sign in again to carry on."
          />
        )
      )}
      <EmailField
        {...form.field('email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
      />
      <TextField
        {...form.field('password')}
        ref={password}
        secret
        label="Password"
        icon="lock-closed-outline"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <View className="-my-2 flex-row flex-wrap justify-between gap-x-2">
        <Button kind="link" label="First time here?" onPress={() => askForCode(true)} />
        <Button kind="link" label="Forgot password?" onPress={() => askForCode(false)} />
      </View>
      <Button label="Sign in" busy={form.busy} onPress={form.submit} className="mb-2" />
      <JoinNote lead={'For approved league members.\nNot one yet? Join on the'} />
      <InstallHint />
      <PrivacyLink />
    </Screen>
  );
}
