import { TextField, type TextFieldProps } from '@/shared/ui/TextField';

export function TeamNameField(field: Pick<TextFieldProps, 'value' | 'error' | 'onChangeText'>) {
  return (
    <TextField
      label="Team name"
      icon="shield-outline"
      hint="Other members see it in the standings."
      autoCapitalize="words"
      enterKeyHint="done"
      {...field}
    />
  );
}
