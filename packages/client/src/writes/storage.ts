export interface WriteStorage {
  /** The text of each row whose key starts with `prefix`, by key. */
  read(prefix: string): Promise<Record<string, string | null>>;
  set(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** Reports what others write, for a store that browser tabs share, until the function returned is called. */
  watch?(listener: (key: string, text: string | null) => void): () => void;
}

export function memoryStorage(rows = new Map<string, string>()): WriteStorage {
  return {
    read: async (prefix) => Object.fromEntries([...rows].filter(([key]) => key.startsWith(prefix))),
    set: async (key, text) => void rows.set(key, text),
    remove: async (key) => void rows.delete(key),
  };
}

/** Local storage, shared by every tab. `space` keeps two programs on one origin apart. */
export function browserStorage(space = ''): WriteStorage {
  return {
    read: async (prefix) =>
      Object.fromEntries(
        Object.keys(localStorage)
          .filter((key) => key.startsWith(space + prefix))
          .map((key) => [key.slice(space.length), localStorage.getItem(key)]),
      ),
    set: async (key, text) => localStorage.setItem(space + key, text),
    remove: async (key) => localStorage.removeItem(space + key),
    watch(listener) {
      const onChange = ({ key, newValue }: StorageEvent) => {
        if (key?.startsWith(space)) listener(key.slice(space.length), newValue);
      };
      addEventListener('storage', onChange);
      return () => removeEventListener('storage', onChange);
    },
  };
}
