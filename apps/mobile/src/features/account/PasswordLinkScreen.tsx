import { PasswordChange } from '@floodlit/league/accounts';
import { usePasswordLink } from '@/shared/passwordLink';
import { Button } from '@/shared/ui';
import { useForm } from '@/shared/useForm';
import { account, useAccountPhase, useMember } from '@/state';
import { NewPasswordField } from './NewPasswordField';
import { ResetStep } from './ResetStep';
import { SignOutButton } from './SignOutButton';

type Link = NonNullable<ReturnType<typeof usePasswordLink>>;

function ChoosePassword({ email, code, close }: Link) {
  const form = useForm({
    schema: PasswordChange.pick({ password: true }),
    initialValues: { password: '' },
    onSubmit: ({ password }) => account.setPassword({ email, code, password }).then(close),
  });
  return (
    <ResetStep
      title="Almost there"
      lead={`Choose a password. You'll sign in with it as ${email}, here or in the installed app.`}
      failure={form.failure}
      action={<Button label="Save and sign in" busy={form.busy} onPress={form.submit} />}
    >
      <NewPasswordField {...form.field('password')} onSubmitEditing={form.submit} />
      <Button kind="link" label="Cancel" className="self-start" onPress={close} />
    </ResetStep>
  );
}

/** Another member's session ends only by signing out, which first warns of their unsent writes. */
function WhileSignedIn(link: Link) {
  const { name, email } = useMember();
  if (email === link.email) return <ChoosePassword {...link} />;
  return (
    <ResetStep
      title="Sign out first"
      lead={`This link is for ${link.email}, and ${name} is signed in here.`}
      failure={undefined}
      action={<SignOutButton />}
    >
      <Button kind="link" label="Stay signed in" className="self-start" onPress={link.close} />
    </ResetStep>
  );
}

/** What an e-mailed link opens. */
export function PasswordLinkScreen() {
  const link = usePasswordLink();
  const Step = useAccountPhase() === 'signedOut' ? ChoosePassword : WhileSignedIn;
  return link && <Step {...link} />;
}
