import { useAction } from '@floodlit/hooks/writes';
import { guidedImportRoutes, type ImportKind, type ImportReport } from '@floodlit/league/imports';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { IoCheckmarkCircleOutline } from 'react-icons/io5';
import { Link } from 'wouter';
import { Button, buttonLook, counted, Callout, SaveStatus } from '@/shared/ui';
import { api, save, useSeason } from '@/state';
import { AnswerList } from './AnswerList';
import { combined, withAnswer, withoutAnswer, type Answer } from './answers';
import { Columns } from './Columns';
import { importPath, KINDS } from './kinds';
import { Outcomes } from './Outcomes';
import { Problems } from './Problems';
import { Questions } from './Questions';
import { PreviewFailure } from './PreviewFailure';

interface Props {
  kind: ImportKind;
  /** In base64. */
  file: string;
  /** Before any answer. */
  firstReport: ImportReport;
}

/** Settles a file's questions and problems, shows what it would change, and imports it. */
export function Preview({ kind, file, firstReport }: Props) {
  const { query, state } = useSeason();
  const [report, setReport] = useState(firstReport);
  const bodyWith = (answers: Answer[]) => ({ kind, file, answers: combined(answers) });

  const review = useMutation({
    mutationFn: (answers: Answer[]) =>
      api.call(guidedImportRoutes.run, { query: { ...query, preview: true }, body: bodyWith(answers) }),
  });
  // An answer is kept even if its preview fails, or another is given before that arrives.
  const given = review.variables ?? [];
  const apply = useAction(() =>
    save(guidedImportRoutes.run, { query, body: bodyWith(given) }, `The import of ${kind}`),
  );
  function previewWith(answers: Answer[]) {
    apply.reset();
    review.mutate(answers, { onSuccess: (latest) => setReport(latest) });
  }
  const onAnswer = (answer: Answer) => previewWith(withAnswer(given, answer));
  const onUndo = (answer: Answer) => previewWith(withoutAnswer(given, answer));

  const isSettled = apply.busy || apply.done;
  const changes = report.counts.added + report.counts.changed;
  const next = KINDS[KINDS.findIndex((each) => each.kind === kind) + 1]?.kind;
  const answerList = <AnswerList given={given} onUndo={isSettled ? undefined : onUndo} />;
  if (review.error) {
    return (
      <>
        <PreviewFailure error={review.error} onRetry={() => previewWith(given)} />
        {answerList}
      </>
    );
  }
  return (
    <div aria-busy={review.isPending} className="flex flex-col gap-4 aria-busy:opacity-60 lg:gap-6">
      {!isSettled && (
        <Columns {...{ kind, report, onAnswer }} hasNoHeadings={combined(given).hasNoHeadings ?? false} />
      )}
      <Questions questions={report.questions} onAnswer={onAnswer} />
      {!report.needsColumns && <Problems report={report} onAnswer={onAnswer} />}
      {report.problemCount > 0 ? (
        answerList
      ) : (
        <Outcomes report={{ ...report, applied: apply.done }}>
          <SaveStatus {...apply} />
          {apply.done || changes === 0 ? (
            <Callout tone="green" icon={IoCheckmarkCircleOutline}>
              {apply.done ? `The ${kind} are imported.` : 'This file changes nothing.'}
            </Callout>
          ) : (
            <Button busy={apply.busy || review.isPending} onClick={() => apply.run()}>
              Import {counted(changes, 'row')}
            </Button>
          )}
          {apply.done && (
            <Link href={next ? importPath(next) : '/'} className={buttonLook('secondary')}>
              Next: {next ?? (state === 'draft' ? 'back to the draft' : 'the match desk')}
            </Link>
          )}
          {answerList}
        </Outcomes>
      )}
    </div>
  );
}
