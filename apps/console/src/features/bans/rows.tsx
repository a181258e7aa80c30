import type { Member } from '@floodlit/league/accounts';
import { banRoutes, matchesLeftLabel } from '@floodlit/league/bans';
import { IoAdd, IoBanOutline } from 'react-icons/io5';
import { Button, counted, IconDisc, Loaded, MenuRow, Sheet, type OpenSheet } from '@/shared/ui';
import { useRead } from '@/state';
import { BanRow } from './BanRow';
import { BanSheet } from './BanSheet';

const lead = <IconDisc icon={IoBanOutline} tone="redText" />;

export function BansRow() {
  const count = useRead(banRoutes.standing).data?.banned.length;
  const detail = count ? `${counted(count, 'player')} banned` : 'From cards, or by hand';
  return <MenuRow href="/league/bans" lead={lead} title="Bans" detail={detail} />;
}

interface Props {
  member: Member;
  open: OpenSheet;
}

function MemberBansSheet({ member, open, onClose }: Props & { onClose: () => void }) {
  const add = (
    <Button icon={IoAdd} onClick={() => open(BanSheet, { member })}>
      Add a ban
    </Button>
  );
  return (
    <Sheet title="Bans" detail={member.name} footer={add} onClose={onClose}>
      <Loaded answer={useRead(banRoutes.all)}>
        {({ bans }) => {
          const own = bans.filter(({ memberId }) => memberId === member.id);
          if (own.length === 0) return <p className="text-secondary">They have never been banned.</p>;
          return (
            <ul className="sheet-rows">
              {own.map((ban) => (
                <BanRow key={ban.id} ban={ban} member={member} open={open} />
              ))}
            </ul>
          );
        }}
      </Loaded>
    </Sheet>
  );
}

export function MemberBansRow({ member, open }: Props) {
  const standing = useRead(banRoutes.standing).data?.banned.find(({ memberId }) => memberId === member.id);
  return (
    <MenuRow
      lead={lead}
      title="Bans"
      detail={standing ? matchesLeftLabel(standing.matchesLeft) : 'Add, lengthen or lift one'}
      onClick={() => open(MemberBansSheet, { member, open })}
    />
  );
}
