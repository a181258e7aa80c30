import { TextField, type TextFieldProps } from '@/shared/ui/TextField';

export function EmailField(props: Omit<TextFieldProps, 'label' | 'icon'>) {
  return (
    <TextField
      label="E-mail"
      icon="mail-outline"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
