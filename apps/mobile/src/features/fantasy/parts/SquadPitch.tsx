import { View } from 'react-native';
import { Pitch } from '@/shared/football';
import { ShirtToken, VacantToken, type Token } from './ShirtToken';

const ABREAST = 4;
/** From the far goal down. Those whose club was deleted have no position, and stand last. */
const LINES = ['FWD', 'MID', 'DEF', 'GK', undefined] as const;

/** As few rows as fit, of nearly equal length: five stand as two and three, not four and one. */
function inRows<Item>(items: Item[]) {
  const rows = Math.ceil(items.length / ABREAST);
  const edge = (row: number) => Math.floor((row * items.length) / rows);
  return Array.from({ length: rows }, (_, row) => items.slice(edge(row), edge(row + 1)));
}

interface Props {
  tokens: Token[];
  vacancies?: { count: number; onPress: () => void };
}

/** A squad in any mix of positions. */
export function SquadPitch({ tokens, vacancies }: Props) {
  const lines = LINES.map((position) =>
    tokens
      .filter(({ footballer }) => footballer.listing?.position === position)
      .map((token) => <ShirtToken key={token.footballer.id} {...token} />),
  );
  const vacant = vacancies
    ? Array.from({ length: vacancies.count }, (_, place) => (
        <VacantToken key={place} onPress={vacancies.onPress} />
      ))
    : [];
  return (
    <View className="overflow-hidden rounded-2xl">
      <Pitch>
        <View className="min-h-[424px] justify-around gap-4 px-3 py-5">
          {[...lines, vacant].flatMap(inRows).map((row, index) => (
            <View
              key={index}
              className={`flex-row justify-center ${row.length < ABREAST ? 'gap-4' : 'gap-1'}`}
            >
              {row}
            </View>
          ))}
        </View>
      </Pitch>
    </View>
  );
}
