import type { ImportKind } from '@floodlit/league/imports';
import { IoCheckmark } from 'react-icons/io5';
import { Link } from 'wouter';
import { buttonLook, counted, IconDisc, Loaded, MenuRow, Section } from '@/shared/ui';
import { useSeason, useSeasonMembers } from '@/state';
import { InviteRow } from '@/features/invitations';
import { GENERATE_PATH, GenerateLink } from '@/features/schedule';
import { importPath, KINDS } from './kinds';

export const ImportLink = ({
  kind,
  look = 'primary',
}: {
  kind: ImportKind;
  look?: 'primary' | 'secondary';
}) =>
  useSeason().state !== 'closed' && (
    <Link href={importPath(kind)} className={buttonLook(look)}>
      Import {kind}
    </Link>
  );

const stepNumber = (step: number) => (
  <span className="grid size-10 shrink-0 place-items-center rounded-full bg-raised font-bold">{step}</span>
);

/** What a season without fixtures needs, in order. */
export function FirstSteps() {
  const answer = useSeasonMembers();
  return (
    <div className="max-w-column">
      <Section title={`Get ${useSeason().name} ready`}>
        <p className="text-sm text-secondary">
          No fixtures yet. Import the clubs and members, then generate the fixtures. Both arenas then appear
          here.
        </p>
        <Loaded answer={answer}>
          {({ clubs, members }) => {
            const players = members.filter(({ clubId }) => clubId).length;
            const done = {
              clubs: clubs.length > 0 && counted(clubs.length, 'club'),
              members: players > 0 && counted(players, 'player'),
              fixtures: false,
            };
            const next = KINDS.find(({ kind }) => !done[kind])?.kind ?? 'fixtures';
            return (
              <>
                <ol className="rows my-1">
                  {KINDS.map(({ kind, title, purpose }, index) => (
                    <MenuRow
                      key={kind}
                      href={kind === 'fixtures' ? GENERATE_PATH : importPath(kind)}
                      lead={done[kind] ? <IconDisc icon={IoCheckmark} tone="green" /> : stepNumber(index + 1)}
                      title={title}
                      detail={done[kind] ? `${done[kind]} so far` : purpose}
                    />
                  ))}
                  <InviteRow lead={stepNumber(KINDS.length + 1)} />
                </ol>
                {next === 'fixtures' && <GenerateLink />}
                <ImportLink kind={next} look={next === 'fixtures' ? 'secondary' : 'primary'} />
              </>
            );
          }}
        </Loaded>
      </Section>
    </div>
  );
}
