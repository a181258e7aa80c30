import { fileNameMatcher } from '@floodlit/league/uploads';

/** A club or a member. */
export interface Owner {
  id: string;
  label: string;
  /** What a file of theirs may be called. */
  names: string[];
  hasPicture: boolean;
}

export interface ChosenFile {
  file: File;
  /** A file without one is skipped. */
  owner?: Owner;
  /** Why its name didn't settle whose it is. */
  doubt?: string;
  failure?: string;
  isSaved?: boolean;
}

export function matchFiles(files: File[], owners: Owner[], ownerNoun: string): ChosenFile[] {
  const ownersOf = fileNameMatcher(owners, ({ names }) => names);
  const taken = new Set<Owner>();
  const matched = files.map((file): ChosenFile => {
    const [owner, namesake] = ownersOf(file.name);
    if (!owner) return { file, doubt: `No ${ownerNoun} has this name.` };
    if (namesake) return { file, doubt: `More than one ${ownerNoun} has this name.` };
    if (taken.has(owner)) return { file, doubt: `Another file is for the same ${ownerNoun}.` };
    taken.add(owner);
    return { file, owner };
  });
  return [...matched.filter(({ doubt }) => doubt), ...matched.filter(({ doubt }) => !doubt)];
}
