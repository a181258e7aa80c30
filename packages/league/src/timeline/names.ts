const wordsOf = (name: string) => name.trim().split(/\s+/);

/** "van der Berg" of "Maria van der Berg". A single name stays whole. */
export const surnameOf = (name: string) => wordsOf(name).slice(1).join(' ') || name;

/** "M. van der Berg". A single name stays whole. */
export function initialAndSurname(name: string) {
  const [[initial] = '', ...rest] = wordsOf(name);
  return rest.length > 0 ? `${initial}. ${rest.join(' ')}` : name;
}
