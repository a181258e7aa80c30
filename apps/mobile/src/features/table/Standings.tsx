import { signedFigureOf } from '@floodlit/client/wording';
import type { StandingRow } from '@floodlit/league/centre';
import type { Club } from '@floodlit/league/clubs';
import { involves, isInPlay, type Sides } from '@floodlit/league/matches';
import { hasResults, type Adjustment } from '@floodlit/league/table';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Crest, FormDots, spokenForm, spokenStanding, useClubLookup } from '@/shared/football';
import { FormKey } from '@/shared/football/FormKey';
import { Glide } from '@/shared/motion/Glide';
import { Card, Callout, Text } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { useMember, usePastSeason } from '@/state';
import { ChampionRow } from '@/features/honours';
import { ClubRow } from './ClubRow';
import { POINTS, RECORD } from './columns';
import { PlacesMoved, spokenMarks, UnsignedScore } from './liveMarks';
import { adjustmentLabel, TableNotes } from './TableNotes';

/** Room for a name beside six figures of two digits each. */
const ONE_LINE_WIDTH = 384;
/** Room for the form beside those figures. */
const FORM_BESIDE_WIDTH = 310;

interface Cells {
  name: ReactNode;
  form: ReactNode;
  children: ReactNode;
}

/** A narrow screen gives the name a line of its own, so that no column has to go. */
function Layout({ name, form, children }: Cells) {
  const isFormAbove = useIsNarrow(FORM_BESIDE_WIDTH);
  return useIsNarrow(ONE_LINE_WIDTH) ? (
    <View className="flex-1">
      {name}
      {isFormAbove && <View className="py-0.5">{form}</View>}
      <View className="flex-row items-center">
        {!isFormAbove && <View className="w-1/4">{form}</View>}
        {children}
      </View>
    </View>
  ) : (
    <>
      <View className="flex-1 gap-0.5">
        {name}
        {form}
      </View>
      <View className="w-[11.25rem] max-w-[55%] flex-row items-center">{children}</View>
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

interface RowProps {
  row: StandingRow;
  club: Club;
  isOwn: boolean;
  isMarked: boolean | undefined;
}

const Row = memo(function Row({ row, club, isOwn, isMarked }: RowProps) {
  const isNarrow = useIsNarrow();
  const record = RECORD.map(({ spoken, of }) => `${spoken} ${of(row)}`).join(', ');
  const name = (
    <>
      <Text variant="label" weight="semibold" tone={row.withdrawn ? 'secondary' : 'white'}>
        {club.name}
      </Text>
      {row.withdrawn && (
        <Text variant="caption" weight="semibold" tone="yellow">
          Withdrawn
        </Text>
      )}
    </>
  );
  const form = !row.withdrawn && (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
      <FormDots form={row.form} size={isNarrow ? 7.5 : 9} />
      {row.unsigned && <UnsignedScore match={row.unsigned} clubId={club.id} />}
    </View>
  );
  return (
    <ClubRow
      isPlaying={row.unsigned && isInPlay(row.unsigned)}
      isMarked={isMarked}
      club={club}
      isOwn={isOwn}
      spoken={[
        spokenStanding(row),
        ...spokenMarks(row),
        ...(row.adjustment ? [adjustmentLabel(row.adjustment)] : []),
        record,
        spokenForm(row.form),
      ]}
      testID="table-row"
      className="border-t border-raised px-1 pb-2 pt-1.5"
    >
      <View className="w-6 items-center">
        <Text
          variant="label"
          weight="semibold"
          tone={isOwn ? 'lime' : 'secondary'}
          maxFontSizeMultiplier={1.3}
        >
          {row.position}
        </Text>
        <PlacesMoved moved={row.moved} />
      </View>
      <View className="w-8 pl-px">
        <Crest club={club} size={26} />
      </View>
      <Layout name={name} form={form}>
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

interface Props {
  rows: StandingRow[];
  adjustments: Adjustment[];
  /** A match whose two clubs stand out. */
  marked?: Sides;
}

export function Standings({ rows, adjustments, marked }: Props) {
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
        <Callout
          tone="cyan"
          icon="information-circle-outline"
          message="No results yet. A match counts here once both clubs have signed it."
        />
      )}
      <Card>
        <Headings />
        {rows.map((row) => (
          <Glide key={row.clubId} place={row.position}>
            <Row
              row={row}
              club={clubOf(row.clubId)}
              isOwn={row.clubId === clubId}
              isMarked={marked && involves(marked, row.clubId)}
            />
          </Glide>
        ))}
      </Card>
      <TableNotes rows={rows} adjustments={adjustments} />
      <FormKey />
      <Text variant="caption" tone="quiet" className="-mt-1 text-center">
        {rows.some(({ unsigned }) => unsigned)
          ? 'Not the official table. A yellow score is provisional.'
          : 'Only signed results count.'}
        {'\n'}Ties go to goal difference, then goals scored.
      </Text>
    </>
  );
}
