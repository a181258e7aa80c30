import type { ImportAnswers } from '@floodlit/league/imports';

/** One thing that the admin has said about a file, which they can take back. */
export interface Answer extends ImportAnswers {
  /** What it is about. A later answer about the same replaces it. */
  title: string;
  detail: string;
}

export type OnAnswer = (answer: Answer) => void;

/** As the server takes them. */
export const combined = (given: Answer[]) =>
  given.reduce<ImportAnswers>(
    (all, { title, detail, choices, fixes, skippedRows = [], ...rest }) => ({
      ...all,
      ...rest,
      choices: { ...all.choices, ...choices },
      fixes: { ...all.fixes, ...fixes },
      skippedRows: [...(all.skippedRows ?? []), ...skippedRows],
    }),
    {},
  );

export const withAnswer = (given: Answer[], answer: Answer) => [
  ...given.filter(({ title }) => title !== answer.title),
  answer,
];

/** Taking back the sheet or the encoding drops every answer, since the others were about the rows that it gave. */
export const withoutAnswer = (given: Answer[], answer: Answer) =>
  (answer.choices?.sheet ?? answer.choices?.encoding) ? [] : given.filter((other) => other !== answer);
