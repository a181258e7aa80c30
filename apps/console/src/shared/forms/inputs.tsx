import { useState, type ComponentProps, type ReactNode } from 'react';
import {
  IoEyeOffOutline,
  IoEyeOutline,
  IoLinkOutline,
  IoLockClosedOutline,
  IoMailOutline,
} from 'react-icons/io5';
import { IconButton } from '../ui';
import { Labelled, type FieldProps } from './Labelled';

type Props = FieldProps & ComponentProps<'input'>;

export function TextField({ name, label, icon, hint, errorText, children, ...input }: Props) {
  return (
    <Labelled {...{ name, label, icon, hint, errorText }}>
      {(control) => (
        <>
          <input autoComplete="off" {...control} {...input} />
          {children}
        </>
      )}
    </Labelled>
  );
}

export const LongTextField = (field: FieldProps) => (
  <Labelled {...field}>{(control) => <textarea rows={5} {...control} />}</Labelled>
);

export const EmailField = (props: Partial<Props>) => (
  <TextField name="email" label="E-mail" type="email" icon={IoMailOutline} {...props} />
);

export const LinkField = (props: Props) => (
  <TextField type="url" icon={IoLinkOutline} placeholder="https://" {...props} />
);

export const NumberField = (props: Props) => <TextField inputMode="numeric" {...props} />;

/** NaN, which every schema refuses, for anything but a plain number. Some keypads have only a decimal comma. */
export const typedNumber = (text: string) =>
  /^\s*[-−+]?\d+([.,]\d{1,2})?\s*$/.test(text) ? Number(text.replace(',', '.').replace('−', '-')) : NaN;

export function SecretField(props: Props) {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      type={isShown ? 'text' : 'password'}
      icon={IoLockClosedOutline}
      autoCapitalize="none"
      spellCheck={false}
      {...props}
    >
      <IconButton
        icon={isShown ? IoEyeOffOutline : IoEyeOutline}
        label={isShown ? 'Hide characters' : 'Show characters'}
        className="-ml-3 mr-1 text-secondary"
        onClick={() => setIsShown(!isShown)}
      />
    </TextField>
  );
}

export const FieldPair = ({ children }: { children: ReactNode }) => (
  <div className="grid grid-cols-2 gap-3">{children}</div>
);
