import { nounFor } from '@floodlit/league/plurals';

/** "1 club", "3,000 members". */
export const counted = (count: number, one: string, many?: string) =>
  `${count.toLocaleString('en-GB')} ${nounFor(count, one, many)}`;
