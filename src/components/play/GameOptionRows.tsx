import type {ReactElement} from 'react';
import {MAX_TARGET_SCORE, MIN_TARGET_SCORE} from '../../domain/games/game';
import {MAX_ROUND_MINUTES, MIN_ROUND_MINUTES} from '../../domain/games/roundClock';
import {ListRow} from '../common/ListRow';
import {Stepper} from '../common/Stepper';

interface NumberRowProps {
  value: number;
  onChange: (value: number) => void;
}

export function TargetScoreRow({value, onChange}: NumberRowProps): ReactElement {
  return (
    <ListRow
      icon="flag-checkered"
      title="Target score"
      trailing={
        <Stepper
          label="target score"
          value={value}
          min={MIN_TARGET_SCORE}
          max={MAX_TARGET_SCORE}
          onChange={onChange}
        />
      }
    />
  );
}

export function RoundLengthRow({
  value,
  step,
  onChange,
}: NumberRowProps & {step: number}): ReactElement {
  return (
    <ListRow
      icon="timer-sand"
      title="Minutes"
      subtitle="For the round"
      trailing={
        <Stepper
          label="round minutes"
          value={value}
          min={MIN_ROUND_MINUTES}
          max={MAX_ROUND_MINUTES}
          step={step}
          onChange={onChange}
        />
      }
    />
  );
}
