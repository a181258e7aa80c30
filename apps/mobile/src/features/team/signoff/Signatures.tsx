import { timeLabel } from '@floodlit/league/calendar';
import { opponentOf } from '@floodlit/league/matches';
import { signoffOf } from '@floodlit/league/team';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Crest, useClubLookup, useOpen } from '@/shared/football';
import { Card, Pill, SectionHeading, Text, Touchable } from '@/shared/ui';
import { Name } from '@/shared/ui/Name';
import { useLeague, useMember } from '@/state';
import { SentNotes } from '../availability/SentNotes';
import type { DugoutProps } from '../dugoutScreen';
import { BADGES } from './badges';

function Signature({ match, dugout, clubId }: DugoutProps & { clubId: string }) {
  const { timeZone } = useLeague();
  const { name } = useMember();
  const club = useClubLookup()(clubId);
  const open = useOpen();
  const signoff = signoffOf(dugout.signoffs, clubId);
  const isOurs = clubId === dugout.clubId;
  const turn = isOurs ? 'ourTurn' : 'theirTurn';
  const badge = BADGES[signoff?.decision ?? (match.status === 'fulltime' ? turn : 'unsigned')];
  const awaited = isOurs ? `${name} (you)` : 'Their captain or vice';
  const signer = signoff ? `${signoff.signedByName} · ${timeLabel(signoff.at, timeZone)}` : awaited;
  const row = (
    <View className="flex-row items-center gap-2">
      <Crest club={club} size={40} />
      <View className="flex-1">
        <Name variant="label" weight="semibold" numberOfLines={2}>
          {club.name}
        </Name>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {signer}
        </Text>
      </View>
      <Pill {...badge} />
    </View>
  );
  return (
    <View
      testID={isOurs ? 'our-signature' : 'their-signature'}
      accessible={!signoff}
      aria-live="polite"
      className={clsx('gap-2 p-3', isOurs && 'border-t border-raised')}
    >
      {signoff ? (
        <Touchable
          label={`${club.name}, ${signer}, ${badge.label}`}
          onPress={() => open.player(signoff.signedBy)}
        >
          {row}
        </Touchable>
      ) : (
        row
      )}
      {signoff?.reason ? (
        <View className="rounded-xl bg-raised p-3">
          <Text variant="label">{signoff.reason}</Text>
        </View>
      ) : null}
    </View>
  );
}

export function Signatures({ match, dugout }: DugoutProps) {
  const signed = dugout.signoffs.filter(({ decision }) => decision === 'confirmed').length;
  return (
    <View className="gap-2">
      <SectionHeading title="Signatures" aside={`${signed} of 2 signed`} />
      <Card>
        <Signature match={match} dugout={dugout} clubId={opponentOf(match, dugout.clubId)} />
        <Signature match={match} dugout={dugout} clubId={dugout.clubId} />
      </Card>
      <SentNotes match={match} dugout={dugout} />
    </View>
  );
}
