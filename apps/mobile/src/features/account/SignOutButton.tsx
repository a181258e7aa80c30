import { Sheet } from '@/shared/sheet';
import { useSignOut } from './useSignOut';

export function SignOutButton() {
  const { button, warning } = useSignOut();
  return (
    <>
      {button}
      <Sheet {...warning} />
    </>
  );
}
