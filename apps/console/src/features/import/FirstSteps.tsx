import type { ImportKind } from '@floodlit/league/imports';
import { IoCheckmark } from 'react-icons/io5';
import { Link } from 'wouter';
import { buttonLook, counted, IconDisc, Loaded, MenuRow, Section } from '@/shared/ui';
import { useSeason, useSeasonMembers } from '@/state';
import { importPath, KINDS } from './kinds';

export const ImportLink = ({ kind }: { kind: ImportKind }) =>
  useSeason().state !== 'closed' && (
    <Link href={importPath(kind)} className={buttonLook('primary')}>
      Import {kind}
    </Link>
  );

/** What a season without fixtures needs, in order. */
export function FirstSteps() {
  const answer = useSeasonMembers();
  return (
    <div className="max-w-column">
      <Section title={`Get ${useSeason().name} ready`}>
        <p className="text-sm text-secondary">
          No fixtures yet. Three spreadsheets set the league up, and there is a template for each. Both arenas
          then appear here.
        </p>
        <Loaded answer={answer}>
          {({ clubs, members }) => {
            const players = members.filter(({ clubId }) => clubId).length;
            const done = {
              clubs: clubs.length > 0 && counted(clubs.length, 'club'),
              members: players > 0 && counted(players, 'player'),
              fixtures: false,
            };
            return (
              <>
                <ol className="rows my-1">
                  {KINDS.map(({ kind, title, purpose }, index) => (
                    <MenuRow
                      key={kind}
                      href={importPath(kind)}
                      lead={
                        done[kind] ? (
                          <IconDisc icon={IoCheckmark} tone="green" />
                        ) : (
                          <span className="grid size-10 shrink-0 place-items-center rounded-full bg-raised font-bold">
                            {index + 1}
                          </span>
                        )
                      }
                      title={title}
                      detail={done[kind] ? `${done[kind]} so far` : purpose}
                    />
                  ))}
                </ol>
                <ImportLink kind={KINDS.find(({ kind }) => !done[kind])?.kind ?? 'fixtures'} />
              </>
            );
          }}
        </Loaded>
      </Section>
    </div>
  );
}
