import { Button, Section, TwoLines } from '@/shared/ui';
import type { Answer } from './answers';

export const AnswerList = ({ given, onUndo }: { given: Answer[]; onUndo?: (answer: Answer) => void }) =>
  given.length > 0 && (
    <Section title="Your answers">
      <ul className="rows">
        {given.map((answer) => (
          <li key={answer.title} className="row">
            <TwoLines title={answer.title} detail={answer.detail} />
            {onUndo && (
              <Button kind="link" aria-label={`Undo: ${answer.title}`} onClick={() => onUndo(answer)}>
                Undo
              </Button>
            )}
          </li>
        ))}
      </ul>
    </Section>
  );
