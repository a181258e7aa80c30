import { IoChatboxOutline } from 'react-icons/io5';
import { TextField } from '@/shared/forms';

export const ReasonField = () => (
  <TextField name="reason" label="Reason" icon={IoChatboxOutline} hint="Every member can read it." />
);
