import { initialsOf } from '@floodlit/client/wording';
import type { Member } from '@floodlit/league/accounts';
import { Picture } from './Picture';

export function Avatar({ member }: { member: Pick<Member, 'name' | 'photoUrl'> }) {
  return (
    <Picture url={member.photoUrl} size={40} className="rounded-full object-cover">
      <span className="grid size-full place-items-center rounded-full bg-raised text-[14px] font-bold">
        {initialsOf(member.name)}
      </span>
    </Picture>
  );
}
