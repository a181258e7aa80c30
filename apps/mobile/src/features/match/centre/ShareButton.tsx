import { MATCH_STATES, type MatchState } from '@floodlit/client/wording';
import { scorerLines } from '@floodlit/league/centre';
import { scoreText, type Snapshot } from '@floodlit/league/matches';
import type { Opponents } from '@/shared/football';
import { hasShareSheet, shareText } from '@/shared/share';
import { Button, Notice } from '@/shared/ui';
import { useAction } from '@/shared/useAction';
import { serverUrl } from '@/state/server';

interface Props {
  match: Snapshot;
  state: MatchState;
  clubs: Opponents;
}

function messageOf({ match, state, clubs: { home, away } }: Props) {
  const standing = state === 'signed' ? 'Full time' : MATCH_STATES[state].label;
  const scorers = [home, away].flatMap(({ id, name }) => {
    const lines = scorerLines(match, id);
    return lines.length > 0 ? `${name}: ${lines.join('; ')}` : [];
  });
  const link = `${serverUrl}/app/match/${match.id}`;
  return [`${home.name} ${scoreText(match)} ${away.name} (${standing})`, ...scorers, link].join('\n');
}

export function ShareButton(props: Props) {
  const share = useAction(() => shareText(messageOf(props)));
  return (
    <>
      <Button kind="secondary" icon="share-outline" label="Share the score" onPress={share.run} />
      {share.done && !hasShareSheet && (
        <Notice tone="green" icon="checkmark-circle-outline" message="Copied. Paste it into a message." />
      )}
      {share.failure !== undefined && (
        <Notice
          message={
            hasShareSheet
              ? 'Not shared. Try again.'
              : 'Not copied. Allow Floodlit to use the clipboard, then try again.'
          }
        />
      )}
    </>
  );
}
