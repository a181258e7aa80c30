import { dayLabel } from '@floodlit/league/calendar';
import { resultDateOf, scoreText, type Match } from '@floodlit/league/matches';
import { resultFor, type Outcome } from '@floodlit/league/table';
import { useState } from 'react';
import { View } from 'react-native';
import { Crest, spokenScore, useOpen, useOpponents, type Opponents } from '@/shared/football';
import { Card, Icon, Pill, SectionHeading, Text, Touchable } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { useLeague } from '@/state';

const SHOWN_AT_FIRST = 5;

function Meeting({ match }: { match: Match }) {
  const clubs = useOpponents(match);
  const open = useOpen();
  const isRoomy = !useIsNarrow();
  const day = dayLabel(resultDateOf(match), useLeague().timeZone, 'd MMM yyyy');
  const detail = match.awardReason ? `${match.season} · Awarded` : match.season;
  const shortName = ({ shortName: name }: Opponents['home']) =>
    isRoomy && (
      <Text variant="caption" weight="semibold" className="min-w-8 text-center">
        {name}
      </Text>
    );
  return (
    <Touchable
      label={`${spokenScore(match, clubs)}. ${day}, ${detail}`}
      onPress={() => open.match(match.id)}
      testID="meeting"
      className="flex-row items-center gap-1.5 border-t border-raised py-2 pl-3 pr-2"
    >
      <View className="flex-1">
        <Text variant="label" weight="medium">
          {day}
        </Text>
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      </View>
      {shortName(clubs.home)}
      <Crest club={clubs.home} size={20} />
      <Pill size="large" label={scoreText(match)} />
      <Crest club={clubs.away} size={20} />
      {shortName(clubs.away)}
      <Icon name="chevron-forward" size={16} tone="quiet" />
    </Touchable>
  );
}

interface Props {
  meetings: Match[];
  clubs: Opponents;
}

function Tally({ meetings, clubs }: Props) {
  const columns: [Outcome, string][] = [
    ['W', `${clubs.home.shortName} won`],
    ['D', 'Drawn'],
    ['L', `${clubs.away.shortName} won`],
  ];
  return (
    <View className="flex-row py-3">
      {columns.map(([outcome, name]) => (
        <View key={outcome} accessible className="flex-1 items-center">
          <Text variant="figure">
            {meetings.filter((match) => resultFor(match, clubs.home.id).outcome === outcome).length}
          </Text>
          <Text variant="caption" tone="secondary">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function Meetings({ meetings, clubs }: Props) {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const showAll = `Show all ${meetings.length}`;
  return (
    <>
      <SectionHeading title="Past meetings" aside="Every season" />
      <Card>
        {meetings.length > 0 ? (
          <Tally meetings={meetings} clubs={clubs} />
        ) : (
          <Text variant="label" tone="secondary" className="p-4 text-center">
            No results between these clubs yet.
          </Text>
        )}
        {meetings.slice(0, limit).map((match) => (
          <Meeting key={match.id} match={match} />
        ))}
        {meetings.length > limit && (
          <Touchable
            label={showAll}
            onPress={() => setLimit(Infinity)}
            className="items-center justify-center border-t border-raised"
          >
            <Text variant="label" weight="semibold" tone="lime">
              {showAll}
            </Text>
          </Touchable>
        )}
      </Card>
    </>
  );
}
