import type {ReactElement, ReactNode} from 'react';
import type {Game} from '../../domain/games/game';
import type {GameResult} from '../../domain/games/historyEdits';
import {getSideName, getSides} from '../../domain/games/sides';
import {AppText} from '../common/AppText';
import {AvatarGroup} from '../common/AvatarGroup';
import {ListGroup} from '../common/ListGroup';
import {OptionRow} from '../common/OptionRow';
import {Section} from '../common/Section';

interface ResultOptionsProps {
  game: Game;
  result: GameResult | null;
  error?: string;
  onChange: (result: number | 'draw') => void;
  /** A further `OptionRow`. */
  children?: ReactNode;
}

/** Chooses the winning side, or a draw. */
export function ResultOptions({
  game,
  result,
  error,
  onChange,
  children,
}: ResultOptionsProps): ReactElement {
  return (
    <Section title="Result">
      {error ? (
        <AppText role="alert" variant="label" color="error" className="-mt-2">
          {error}
        </AppText>
      ) : null}
      <ListGroup>
        {getSides(game).map(side => (
          <OptionRow
            key={side.seat}
            title={`${getSideName(side)} won`}
            leading={<AvatarGroup players={side.players} size={36} />}
            isSelected={result === side.seat}
            onPress={() => onChange(side.seat)}
          />
        ))}
        <OptionRow
          title="Draw"
          icon="equal"
          isSelected={result === 'draw'}
          onPress={() => onChange('draw')}
        />
        {children}
      </ListGroup>
    </Section>
  );
}
