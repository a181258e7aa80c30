import { useState, type ComponentType, type ReactNode } from 'react';

/** One sheet at a time: `open` a sheet with its props, and render `sheet`. It keeps the props that it opened with. */
export function useSheets() {
  const [sheet, setSheet] = useState<ReactNode>(null);

  function open<Props extends { onClose: () => void }>(
    Sheet: ComponentType<Props>,
    props: Omit<Props, 'onClose'>,
  ) {
    // A slow save may finish after its sheet has given way to another, which must stay open.
    const onClose = () => setSheet((current) => (current === opened ? null : current));
    const opened: ReactNode = <Sheet {...({ ...props, onClose } as Props)} />;
    setSheet(opened);
  }

  return { sheet, open };
}

export type OpenSheet = ReturnType<typeof useSheets>['open'];
