import { banRoutes } from '@floodlit/league/bans';
import { keyBy, partition } from 'es-toolkit';
import { IoBanOutline } from 'react-icons/io5';
import { Empty, Loaded, Paged, RecordsPage, Section, useSheets } from '@/shared/ui';
import { together, useRead, useSeasonMembers } from '@/state';
import { BanRow } from './BanRow';
import { BanSheet } from './BanSheet';

export function BansPage() {
  const { sheet, open } = useSheets();
  return (
    <RecordsPage allSeasons title="Bans" add={{ label: 'Add a ban', onClick: () => open(BanSheet, {}) }}>
      <Loaded answer={together(useRead(banRoutes.all), useSeasonMembers())}>
        {({ bans, members }) => {
          const memberOf = keyBy(members, ({ id }) => id);
          const [standing, over] = partition(bans, ({ matchesLeft }) => matchesLeft > 0);
          const list = (title: string, items: typeof bans) =>
            items.length > 0 && (
              <Section title={title}>
                <Paged items={items} step={20}>
                  {(ban) => {
                    const member = memberOf[ban.memberId];
                    return member && <BanRow key={ban.id} ban={ban} member={member} open={open} />;
                  }}
                </Paged>
              </Section>
            );
          return (
            <>
              {list('Being served', standing) || (
                <Empty icon={IoBanOutline} title="Nobody is banned">
                  Cards earn bans as the season’s rules say. You can also add one yourself.
                </Empty>
              )}
              {list('Over', over)}
            </>
          );
        }}
      </Loaded>
      {sheet}
    </RecordsPage>
  );
}
