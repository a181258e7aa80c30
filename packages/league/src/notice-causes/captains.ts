import { FORMER_MEMBER, permissionsOf, type Member } from '../accounts';
import { isOver, scoreText, type Match } from '../matches';
import { describeMatch, describeSides, type Naming, type NoticeWords } from './wording';

const STARTER_NEWS = {
  out: "can't play",
  maybe: 'may be able to play',
  in: 'can play after all',
  banned: 'is banned',
  unbanned: 'is no longer banned',
};

/** Tells the captains of a starter's new reply, or of their ban or its end. */
export function starterNotice(
  name: string,
  news: keyof typeof STARTER_NEWS,
  match: Match,
  naming: Naming,
): NoticeWords {
  const advice = news === 'out' || news === 'banned' ? 'Pick another starter' : 'Check your lineup';
  return {
    kind: 'starterOut',
    title: `${name} ${STARTER_NEWS[news]}`,
    body: `${advice} for ${describeMatch(match, naming)}.`,
    link: `/team/${match.id}/lineup`,
  };
}

/** The club whose squad a member is in. */
export const squadOf = (member?: Member) => (member && permissionsOf(member).showPass ? member.clubId : null);

/** Never says why they left, or for where. `gaps` are the matches that any of them was to start, earliest first. */
export function departureNotice(clubId: string, names: string[], gaps: Match[], naming: Naming): NoticeWords {
  const [name, ...others] = names;
  const who =
    others.length > 0 ? `${names.length} players have` : `${name === FORMER_MEMBER ? 'A player' : name} has`;
  const lines = [
    ...(others.length > 0 ? [`${names.join(', ')}.`] : []),
    // The week and not the date, since this notice outlasts a move.
    ...gaps.map(
      (match) => `That leaves a gap in your lineup for ${describeSides(match, naming)}, week ${match.week}.`,
    ),
  ];
  return {
    kind: gaps.length > 0 ? 'starterOut' : 'playerLeft',
    title: `${who} left ${naming.clubName(clubId)}`,
    body: lines.join('\n') || 'They can no longer be picked.',
    link: '/team',
  };
}

function whatClearedSignature(match: Match) {
  if (!isOver(match)) return 'The match has been reopened. Sign again after full time.';
  return match.status === 'signed'
    ? `The league has set the result at ${scoreText(match)}, which needs no signature.`
    : `The score now stands at ${scoreText(match)}. Check it and sign again.`;
}

/** Takes the match as the correction left it. */
export const clearedSignatureNotice = (match: Match, naming: Naming): NoticeWords => ({
  kind: 'signatureCleared',
  title: `Your signature for ${describeSides(match, naming)} is cleared`,
  body: whatClearedSignature(match),
  link: match.status === 'fulltime' ? `/team/${match.id}/signoff` : `/match/${match.id}`,
});
