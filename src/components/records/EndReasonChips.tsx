import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStores} from '../../context/AppContext';
import {END_REASON_LABELS} from '../../domain/games/ending';
import type {EndReason, Game} from '../../domain/games/game';
import {Chip} from '../common/Chip';
import {Section} from '../common/Section';

const DRAW_REASONS: EndReason[] = ['time', 'cardEffect'];
const WIN_REASONS: EndReason[] = ['concession', ...DRAW_REASONS];

/** Sets or clears the reason of a game that was not won on points. */
export function EndReasonChips({game}: {game: Game}): ReactElement | null {
  const {setEndReason} = useStores().history;
  if (game.status !== 'finished' || game.endReason === 'targetScore') {
    return null;
  }
  return (
    <Section title="How it ended (optional)">
      <View className="-mt-1 flex-row flex-wrap gap-x-2">
        {(game.winnerSeat === null ? DRAW_REASONS : WIN_REASONS).map(reason => (
          <Chip
            key={reason}
            label={END_REASON_LABELS[reason]}
            isSelected={reason === game.endReason}
            onPress={() => setEndReason(game.id, reason === game.endReason ? null : reason)}
          />
        ))}
      </View>
    </Section>
  );
}
