import { signedFigureOf } from '@floodlit/client/wording';
import type { Club } from '@floodlit/league/clubs';
import { hasResults, type Adjustment, type TableRow } from '@floodlit/league/table';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Crest, FormDots, spokenForm, spokenStanding, useClubLookup } from '@/shared/football';
import { FormKey } from '@/shared/football/FormKey';
import { Card, Notice, Text } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { useMember, usePastSeason } from '@/state';
import { ChampionRow } from '@/features/honours';
import { ClubRow } from './ClubRow';
import { POINTS, RECORD } from './columns';
import { adjustmentLabel, TableNotes } from './TableNotes';

/** Room for a name beside six figures of two digits each. */
const ONE_LINE_WIDTH = 384;

interface Cells {
  name: ReactNode;
  form: ReactNode;
  children: ReactNode;
}

/** A narrow screen gives the name a line of its own, so that no column has to go. */
function Layout({ name, form, children }: Cells) {
  return useIsNarrow(ONE_LINE_WIDTH) ? (
    <View className="flex-1">
      {name}
      <View className="flex-row items-center">
        <View className="w-1/4">{form}</View>
        {children}
      </View>
    </View>
  ) : (
    <>
      <View className="flex-1 gap-0.5">
        {name}
        {form}
      </View>
      <View className="w-[11rem] max-w-[55%] flex-row items-center">{children}</View>
    </>
  );
}

function Headings() {
  const look = { variant: 'caption', weight: 'semibold', tone: 'secondary' } as const;
  return (
    <View aria-hidden className="flex-row items-center px-1 py-2">
      <Text {...look} className="mr-8 w-6 text-center">
        #
      </Text>
      <Layout name={null} form={<Text {...look}>Club</Text>}>
        {[...RECORD, POINTS].map(({ heading, flex }) => (
          <Text key={heading} {...look} className="text-center" style={{ flex }}>
            {heading}
          </Text>
        ))}
      </Layout>
    </View>
  );
}

const Row = memo(function Row({ row, club, isOwn }: { row: TableRow; club: Club; isOwn: boolean }) {
  const isNarrow = useIsNarrow();
  const record = RECORD.map(({ spoken, of }) => `${spoken} ${of(row)}`).join(', ');
  const name = (
    <>
      <Text variant="label" weight="semibold" tone={row.withdrawn ? 'secondary' : 'white'} numberOfLines={2}>
        {club.name}
      </Text>
      {row.withdrawn && (
        <Text variant="caption" weight="semibold" tone="yellow">
          Withdrawn
        </Text>
      )}
    </>
  );
  return (
    <ClubRow
      club={club}
      isOwn={isOwn}
      spoken={[
        spokenStanding(row),
        ...(row.adjustment ? [adjustmentLabel(row.adjustment)] : []),
        record,
        spokenForm(row.form),
      ]}
      testID="table-row"
      className="border-t border-raised px-1 pb-2 pt-1.5"
    >
      <Text
        variant="label"
        weight="semibold"
        tone={isOwn ? 'lime' : 'secondary'}
        maxFontSizeMultiplier={1.3}
        className="w-6 text-center"
      >
        {row.position}
      </Text>
      <View className="w-8 pl-px">
        <Crest club={club} size={26} />
      </View>
      <Layout name={name} form={!row.withdrawn && <FormDots form={row.form} size={isNarrow ? 7.5 : 9} />}>
        {RECORD.map(({ heading, flex, of }) => (
          <Text
            key={heading}
            variant={isNarrow ? 'caption' : 'label'}
            tone="secondary"
            maxFontSizeMultiplier={1.3}
            className="text-center"
            style={{ flex }}
          >
            {of(row)}
          </Text>
        ))}
        <View className="items-center" style={{ flex: POINTS.flex }}>
          <Text weight="bold" tone={isOwn ? 'lime' : 'white'} maxFontSizeMultiplier={1.3}>
            {POINTS.of(row)}
          </Text>
          {row.adjustment !== 0 && (
            <Text
              variant="caption"
              weight="semibold"
              tone={row.adjustment < 0 ? 'redText' : 'green'}
              maxFontSizeMultiplier={1.3}
              className="-mt-1"
            >
              {signedFigureOf(row.adjustment)}
            </Text>
          )}
        </View>
      </Layout>
    </ClubRow>
  );
});

export function Standings({ rows, adjustments }: { rows: TableRow[]; adjustments: Adjustment[] }) {
  const clubOf = useClubLookup();
  const { clubId } = useMember();
  const past = usePastSeason();
  const champion = past && hasResults(rows) && rows.find(({ withdrawn }) => !withdrawn);
  return (
    <>
      {champion && (
        <Card>
          <ChampionRow club={clubOf(champion.clubId)} points={champion.points} seasonId={past.id} />
        </Card>
      )}
      {!past && !hasResults(rows) && (
        <Notice
          tone="cyan"
          icon="information-circle-outline"
          message="No results yet. A match counts here once both clubs have signed it."
        />
      )}
      <Card>
        <Headings />
        {rows.map((row) => (
          <Row key={row.clubId} row={row} club={clubOf(row.clubId)} isOwn={row.clubId === clubId} />
        ))}
      </Card>
      <TableNotes rows={rows} adjustments={adjustments} />
      <FormKey />
      <Text variant="caption" tone="quiet" className="-mt-1 text-center">
        Only signed results count.{'\n'}Ties go to goal difference, then goals scored.
      </Text>
    </>
  );
}
