import { initialsOf } from '@floodlit/client/wording';
import type { Member } from '@floodlit/league/accounts';
import { Picture } from './Picture';

export function Avatar({ member, size = 40 }: { member: Pick<Member, 'name' | 'photoUrl'>; size?: number }) {
  return (
    <Picture url={member.photoUrl} size={size} className="rounded-full object-cover">
      <span
        className="grid size-full place-items-center rounded-full bg-raised font-bold"
        style={{ fontSize: size * 0.35 }}
      >
        {initialsOf(member.name)}
      </span>
    </Picture>
  );
}
