// Names are sorted here because a database's collation depends on how it was installed.
const names = new Intl.Collator('en');

export const byName = (a: { name: string }, b: { name: string }) => names.compare(a.name, b.name);
