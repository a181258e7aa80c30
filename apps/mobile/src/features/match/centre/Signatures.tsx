import { dayLabel, timeLabel } from '@floodlit/league/calendar';
import type { Report } from '@floodlit/league/centre';
import type { Match } from '@floodlit/league/matches';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Crest, type Opponents } from '@/shared/football';
import { Card, Icon, SectionHeading, Text } from '@/shared/ui';
import { useLeague } from '@/state';

interface Signer {
  name: string;
  emblem: ReactNode;
  /** Absent until they have signed. */
  signature: string | undefined;
}

function SignerRow({ name, emblem, signature }: Signer) {
  return (
    <View accessible testID="signature" className="flex-row items-center gap-3">
      {emblem}
      <View className="flex-1">
        <Text variant="label" weight="semibold">
          {name}
        </Text>
        <Text variant="caption" tone="secondary">
          {signature ?? 'Has not confirmed'}
        </Text>
      </View>
      <Icon name={signature ? 'checkmark-circle' : 'time-outline'} tone={signature ? 'green' : 'yellow'} />
    </View>
  );
}

interface Props {
  signatures: Report['signatures'];
  match: Match;
  clubs: Opponents;
}

/** Who has signed a result: each club, or the league in their place. */
export function Signatures({ signatures, match, clubs }: Props) {
  const { timeZone } = useLeague();
  const isByLeague = match.accepted || match.awardReason !== null;
  return (
    <>
      <SectionHeading title="Sign-off" />
      <Card className="gap-3 p-3">
        {isByLeague ? (
          <SignerRow
            name="The league"
            emblem={<Icon name="ribbon-outline" size={26} tone="cyan" />}
            signature={match.accepted ? 'Accepted the result' : 'Set the result'}
          />
        ) : (
          [clubs.home, clubs.away].map((club) => {
            const own = signatures.find(({ clubId }) => clubId === club.id);
            return (
              <SignerRow
                key={club.id}
                name={club.name}
                emblem={<Crest club={club} size={26} />}
                signature={
                  own
                    ? `Confirmed by ${own.name} · ${dayLabel(own.at, timeZone, 'd MMM')} ${timeLabel(own.at, timeZone)}`
                    : match.status === 'signed'
                      ? 'Confirmed'
                      : undefined
                }
              />
            );
          })
        )}
      </Card>
    </>
  );
}
