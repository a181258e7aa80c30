import type { ColorName } from '@floodlit/client/theme';
import type { Outcome } from '@floodlit/league/table';

export const OUTCOMES: Record<Outcome, { name: string; tone: ColorName }> = {
  W: { name: 'Won', tone: 'green' },
  D: { name: 'Drew', tone: 'white' },
  L: { name: 'Lost', tone: 'redText' },
};

export const spokenForm = (form: readonly Outcome[]) =>
  form.length === 0
    ? 'No results yet'
    : `Form, oldest first: ${form.map((outcome) => OUTCOMES[outcome].name.toLowerCase()).join(', ')}`;
