import { useAction } from '@floodlit/hooks/writes';
import { deskRoutes, WALKOVER_GOALS, walkoverScore } from '@floodlit/league/desk';
import { isInPlay, scoreText, type Match } from '@floodlit/league/matches';
import { pick } from 'es-toolkit';
import { Crest } from '@/shared/football';
import { EditSheet } from '@/shared/forms';
import { Button, ConfirmSheet, SaveStatus, Sheet, toast } from '@/shared/ui';
import { fetchMatch, save, useSides } from '@/state';

interface Props {
  match: Match;
  onClose: () => void;
}

/** What a decision on a result relies on. */
export const RESULT_FIELDS = ['homeGoals', 'awayGoals', 'awardReason', 'status', 'calledOff'] as const;

export const signingEffects = (match: Match) =>
  [
    isInPlay(match) && 'This ends the match.',
    match.replayId && 'This deletes the replay.',
    'The score goes into the table at once, without the captains’ signatures.',
  ]
    .filter(Boolean)
    .join(' ');

export function WalkoverSheet({ match, onClose }: Props) {
  const { home, away, title } = useSides(match);
  const { run, busy, failure } = useAction(async (winnerId: string) => {
    const body = { ...walkoverScore(match, winnerId), reason: 'Walkover', seen: pick(match, RESULT_FIELDS) };
    await save(deskRoutes.award, { params: { id: match.id }, body }, 'The walkover');
    onClose();
    toast('Walkover awarded');
  });
  const winners = (
    <>
      <SaveStatus busy={busy} failure={failure} />
      {[home, away].map((club) => (
        <Button key={club.id} kind="secondary" disabled={busy} onClick={() => run(club.id)}>
          <Crest club={club} size={28} />
          <span className="flex-1 text-left">
            {WALKOVER_GOALS}–0 to {club.name}
          </span>
        </Button>
      ))}
    </>
  );
  return (
    <Sheet title="Who gets the walkover?" detail={title} footer={winners} onClose={onClose}>
      <p className="text-secondary">{signingEffects(match)} You can take it back.</p>
    </Sheet>
  );
}

export function AcceptScoreSheet({ match, onClose }: Props) {
  const { home, away, title } = useSides(match);
  return (
    <EditSheet
      title="Accept the recorded score?"
      detail={title}
      action="Accept and sign"
      done="Score accepted"
      schema={deskRoutes.acceptScore.body}
      record={match}
      watched={RESULT_FIELDS}
      reload={() => fetchMatch(match.id)}
      toValues={() => ({})}
      onSubmit={(body) =>
        save(deskRoutes.acceptScore, { params: { id: match.id }, body }, 'Accepting the score')
      }
      onClose={onClose}
    >
      {(_typed, stored) => (
        <>
          <p className="flex items-center justify-center gap-4 text-[2.125rem]/10 font-extrabold tabular-nums">
            <Crest club={home} size={40} />
            {scoreText(stored)}
            <Crest club={away} size={40} />
          </p>
          <p className="text-secondary">{signingEffects(stored)} It reads as an ordinary result.</p>
        </>
      )}
    </EditSheet>
  );
}

/** Undoes an award, or an accepted or imported score. */
export function TakeBackSheet({ match, title, onClose }: Props & { title: string }) {
  return (
    <ConfirmSheet
      title={`${title}?`}
      detail={useSides(match).title}
      action="Take back"
      done="Result taken back"
      onConfirm={() => save(deskRoutes.withdrawAward, { params: { id: match.id } }, 'Taking back the result')}
      onClose={onClose}
    >
      The result leaves the table.{' '}
      {match.actualKickoff
        ? 'The score goes back to the goals recorded, for both captains to sign.'
        : 'The match goes back to not started.'}
    </ConfirmSheet>
  );
}
