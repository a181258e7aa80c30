/** Equal for two typings of a name: case and the shape of an apostrophe or a dash don't tell clubs apart. */
export const nameKey = (name: string) =>
  name
    .toLowerCase()
    .replace(/[‘’´`]/g, "'")
    .replace(/\p{Pd}/gu, '-');
