import { useId, useState } from 'react';

export interface SheetControl {
  open: boolean;
  onClose: () => void;
}

/** A sheet about a `subject`, which stays while the sheet closes. A new `key` starts each opening afresh. */
export function useSheet<Subject = void>() {
  const [{ open, key, subject }, setState] = useState<{ open: boolean; key: number; subject?: Subject }>({
    open: false,
    key: 0,
  });
  const id = useId();
  return {
    subject,
    key: id + key,
    show: (shown: Subject) => setState({ open: true, key: key + 1, subject: shown }),
    control: { open, onClose: () => setState((state) => ({ ...state, open: false })) },
  };
}
