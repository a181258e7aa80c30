import type { ComponentProps } from 'react';
import { TextField } from '@/shared/ui/TextField';

export const NewPasswordField = (props: Omit<ComponentProps<typeof TextField>, 'label' | 'icon'>) => (
  <TextField
    secret
    label="New password"
    icon="lock-closed-outline"
    hint="At least 8 characters. Your other devices will be signed out."
    autoComplete="new-password"
    enterKeyHint="done"
    {...props}
  />
);
