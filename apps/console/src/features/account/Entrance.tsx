import { accountRoutes, CodeRequest, Credentials, PasswordChange } from '@floodlit/league/accounts';
import { Form, useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { IoKeypadOutline, IoTimeOutline } from 'react-icons/io5';
import { EmailField, FormState, SecretField, Submit, TextField } from '@/shared/forms';
import { Button, Callout } from '@/shared/ui';
import { api, openSession, useSignIn } from '@/state';
import { NewPasswordField } from './PasswordLinkForm';

interface Place {
  step: 'signIn' | 'requestCode' | 'setPassword';
  email: string;
}

interface StepProps {
  title: string;
  lead?: string;
  action: string;
  /** Links to other steps, which take the typed address along. */
  ways: Record<string, Place['step']>;
  onGo: (place: Place) => void;
  children: ReactNode;
}

function Step({ title, lead, action, ways, onGo, children }: StepProps) {
  const { email } = useFormikContext<{ email: string }>().values;
  return (
    <Form noValidate className="grid grid-cols-1 gap-4 motion-safe:animate-rise">
      <div>
        <h2 className="text-[1.375rem] font-extrabold tracking-tight">{title}</h2>
        {lead && <p className="text-sm text-secondary">{lead}</p>}
      </div>
      {children}
      <Submit className="mt-2">{action}</Submit>
      <div className="-mt-2 flex flex-wrap justify-around gap-x-4">
        {Object.entries(ways).map(([label, step]) => (
          <Button key={step} kind="link" onClick={() => onGo({ step, email })}>
            {label}
          </Button>
        ))}
      </div>
    </Form>
  );
}

const enter = () => openSession();

/** Signing in, and setting a password by e-mailed code, which is how a first admin gets one. */
export function Entrance() {
  const [{ step, email }, go] = useState<Place>({ step: 'signIn', email: '' });
  const { phase } = useSignIn();

  async function sendCode(body: { email: string }) {
    await api.call(accountRoutes.requestCode, { body: { ...body, site: 'console' } });
    go({ step: 'setPassword', ...body });
  }

  switch (step) {
    case 'signIn':
      return (
        <FormState
          key={step}
          schema={Credentials}
          initial={{ email, password: '' }}
          onSubmit={(body) => api.signIn(body).then(enter)}
        >
          <Step
            title="Sign in"
            action="Sign in"
            ways={{ 'Set or reset your password': 'requestCode' }}
            onGo={go}
          >
            {phase === 'expired' && (
              <Callout tone="yellow" icon={IoTimeOutline}>
                Your session has ended. Sign in again to carry on.
              </Callout>
            )}
            <EmailField autoComplete="username" />
            <SecretField name="password" label="Password" autoComplete="current-password" />
          </Step>
        </FormState>
      );
    case 'requestCode':
      return (
        <FormState key={step} schema={CodeRequest} initial={{ email }} onSubmit={sendCode}>
          <Step
            title="Get a code"
            lead="We’ll e-mail you an eight-digit code. A new admin sets a first password this way too."
            action="Send code"
            ways={{ 'Back to sign-in': 'signIn', 'I already have a code': 'setPassword' }}
            onGo={go}
          >
            <EmailField autoComplete="username" />
          </Step>
        </FormState>
      );
    case 'setPassword':
      return (
        <FormState
          key={step}
          schema={PasswordChange}
          initial={{ email, code: '', password: '' }}
          onSubmit={(body) => api.setPassword(body).then(enter)}
        >
          <Step
            title="Check your inbox"
            lead="If the league knows this address, we’ll e-mail it a code, which works for 15 minutes."
            action="Save and sign in"
            ways={{ 'Back to sign-in': 'signIn', 'Get a new code': 'requestCode' }}
            onGo={go}
          >
            <EmailField autoComplete="username" />
            <TextField
              name="code"
              label="Code"
              icon={IoKeypadOutline}
              placeholder="Eight digits"
              inputMode="numeric"
              autoComplete="one-time-code"
            />
            <NewPasswordField />
            <p className="text-sm text-secondary">
              No e-mail after a few minutes? Check the address and your spam folder, then get a new code. If
              none comes, look in the server’s log, or ask another admin to check the console’s deliveries.
            </p>
          </Step>
        </FormState>
      );
  }
}
