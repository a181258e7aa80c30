import { troubleOf } from '@floodlit/client/http';
import { useAction } from '@floodlit/hooks/writes';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { IoAlert, IoCheckmark, IoHelp, IoImageOutline } from 'react-icons/io5';
import { Select } from '@/shared/forms';
import { Button, counted, IconDisc, Loaded, Paged, SaveStatus, Sheet, toast, TwoLines } from '@/shared/ui';
import type { Answer } from '@/state';
import { matchFiles, type ChosenFile, type Owner } from './batch';
import { PictureChooser } from './PictureChooser';

interface Props {
  noun: string;
  ownerNoun: string;
  owners: Answer<Owner[]>;
  onUpload: (ownerId: string, file: File) => Promise<unknown>;
  onClose: () => void;
  /** Says how to name the files. */
  children: ReactNode;
}

function standingOf({ owner, doubt, failure, isSaved }: ChosenFile, noun: string) {
  if (!owner) return { icon: IoHelp, tone: 'yellow', text: doubt } as const;
  if (isSaved) return { icon: IoCheckmark, tone: 'green', text: `${owner.label} · saved` } as const;
  if (failure) return { icon: IoAlert, tone: 'redText', text: failure } as const;
  const text = owner.hasPicture ? `${owner.label} · replaces their ${noun}` : owner.label;
  return { icon: IoImageOutline, tone: 'lime', text } as const;
}

/** Choose many files, see whose each is, then upload them in turn. A bad file holds up no other. */
export function BatchSheet({ noun, ownerNoun, owners, onUpload, onClose, children }: Props) {
  const [chosen, setChosen] = useState<ChosenFile[]>([]);
  const update = (file: File, change: Partial<ChosenFile>) =>
    setChosen((all) => all.map((each) => (each.file === file ? { ...each, ...change } : each)));
  const unsent = chosen.flatMap(({ file, owner, isSaved }) => (owner && !isSaved ? { file, owner } : []));
  const takenIds = new Set(chosen.map(({ owner }) => owner?.id));

  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  const upload = useAction(async () => {
    let refused = 0;
    for (const { file, owner } of unsent) {
      if (!isOpen.current) return;
      try {
        await onUpload(owner.id, file);
        update(file, { isSaved: true });
      } catch (error) {
        // Without a connection, the rest would fail too.
        if (!(error instanceof Error) || troubleOf(error.cause)) throw error;
        refused++;
        update(file, { failure: error.message });
      }
    }
    if (refused > 0) throw new Error(`${counted(refused, 'file')} couldn’t be used. The list says why.`);
    onClose();
    toast(`${counted(unsent.length, noun)} saved`);
  });

  function choose(files: File[], all: Owner[]) {
    upload.reset();
    setChosen(matchFiles(files, all, ownerNoun));
  }

  function rowOf(each: ChosenFile, index: number, all: Owner[]) {
    const { text, ...disc } = standingOf(each, noun);
    const free = () => all.filter(({ id }) => id === each.owner?.id || !takenIds.has(id));
    return (
      <li key={index} className="row flex-wrap">
        <IconDisc {...disc} />
        <TwoLines title={each.file.name} detail={text} />
        {each.doubt && !each.isSaved && (
          <div className="well w-full">
            <Select
              aria-label={`Whose is ${each.file.name}?`}
              disabled={upload.busy}
              options={{
                '': 'Skip this file',
                ...Object.fromEntries(free().map(({ id, label }) => [id, label])),
              }}
              value={each.owner?.id ?? ''}
              onChange={({ target }) =>
                update(each.file, { owner: all.find(({ id }) => id === target.value) })
              }
            />
          </div>
        )}
      </li>
    );
  }

  const footer = chosen.length > 0 && (
    <>
      <SaveStatus {...upload} />
      <Button busy={upload.busy} disabled={unsent.length === 0} onClick={() => upload.run()}>
        {upload.busy ? `Uploading, ${unsent.length} left` : `Upload ${counted(unsent.length, noun)}`}
      </Button>
    </>
  );

  return (
    <Sheet
      title={`Upload ${noun}s`}
      hasChanges={chosen.some(({ owner, isSaved, failure }) => owner && !isSaved && !failure)}
      footer={footer}
      onClose={onClose}
    >
      <p className="text-sm text-secondary">{children}</p>
      <Loaded answer={owners}>
        {(all) => (
          <>
            <PictureChooser
              multiple
              title="Choose pictures"
              disabled={upload.busy}
              onChoose={(files) => choose(files, all)}
            />
            {chosen.length > 0 && (
              <Paged items={chosen.toSorted((a, b) => Number(!a.failure) - Number(!b.failure))} step={30}>
                {(each, index) => rowOf(each, index, all)}
              </Paged>
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
