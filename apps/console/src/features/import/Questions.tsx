import type { ImportQuestion } from '@floodlit/league/imports';
import { Select } from '@/shared/forms';
import { Button, counted, Section } from '@/shared/ui';
import type { OnAnswer } from './answers';

const MOST_BUTTONS = 8;

function Question({ question, onAnswer }: { question: ImportQuestion; onAnswer: OnAnswer }) {
  const { id, title, detail, options } = question;
  const labels = Object.fromEntries(options.map(({ value, label }) => [value, label]));
  const choose = (value: string) =>
    onAnswer({ title, detail: labels[value] ?? '', choices: { [id]: value } });
  return (
    <div role="group" aria-label={title} className="card grid grid-cols-1 gap-3 p-4">
      <div>
        <h3 className="font-semibold">{title}</h3>
        <p className="text-sm text-secondary">{detail}</p>
      </div>
      {options.length > MOST_BUTTONS ? (
        <div className="well">
          <Select
            aria-label={title}
            value=""
            options={{ '': 'Choose…', ...labels }}
            onChange={({ target }) => choose(target.value)}
          />
        </div>
      ) : (
        <div className="flex flex-wrap gap-2">
          {options.map(({ value, label }) => (
            <Button key={value} small kind="secondary" className="flex-auto" onClick={() => choose(value)}>
              <span className="[overflow-wrap:anywhere]">{label}</span>
            </Button>
          ))}
        </div>
      )}
    </div>
  );
}

export const Questions = ({ questions, onAnswer }: { questions: ImportQuestion[]; onAnswer: OnAnswer }) =>
  questions.length > 0 && (
    <Section title={counted(questions.length, 'question')}>
      {questions.map((question) => (
        <Question key={question.id} question={question} onAnswer={onAnswer} />
      ))}
    </Section>
  );
