import { Position } from '@floodlit/league/accounts';
import { POSITIONS } from '../football';
import { ChoiceChip } from '../ui/ChoiceChip';
import { ChoiceGroup } from '../ui/ChoiceGroup';

interface Props {
  /** Undefined is every position. */
  value: Position | undefined;
  onChange: (position: Position | undefined) => void;
}

export function PositionFilter({ value, onChange }: Props) {
  return (
    <ChoiceGroup title="Position" aside={value && POSITIONS[value].name}>
      <ChoiceChip
        label="All"
        spoken="All positions"
        selected={!value}
        onPress={() => onChange(undefined)}
        className="grow"
      />
      {Position.options.map((position) => (
        <ChoiceChip
          key={position}
          label={position}
          spoken={POSITIONS[position].name}
          tone={POSITIONS[position].tone}
          selected={position === value}
          onPress={() => onChange(position)}
          className="grow"
        />
      ))}
    </ChoiceGroup>
  );
}
