import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {createOutcome, END_REASON_LABELS, NO_RESULT} from '../../domain/games/ending';
import type {EndReason, Game} from '../../domain/games/game';
import {formatWin, getSides} from '../../domain/games/sides';
import {AppText} from '../common/AppText';
import {Chip} from '../common/Chip';
import {LegendAvatar} from '../common/LegendAvatar';
import {ListGroup} from '../common/ListGroup';
import {ListRow} from '../common/ListRow';
import {Sheet} from '../common/Sheet';
import type {BoardActions} from './useBoardActions';

const END_REASONS: EndReason[] = ['concession', 'time', 'cardEffect'];

interface EndGameSheetProps {
  game: Game;
  isBestOfThree: boolean;
  actions: BoardActions;
}

/** One tap on a result ends the game. */
export function EndGameSheet({game, isBestOfThree, actions}: EndGameSheetProps): ReactElement {
  const [endReason, setEndReason] = useState<EndReason | null>(null);
  const {width, height} = useSafeAreaFrame();
  const isLandscape = width > height;
  const columnClass = isLandscape ? 'flex-1' : '';
  return (
    <Sheet title="End game" onClose={actions.closePrompt}>
      <View>
        <AppText variant="caption" color="textMuted">
          {isBestOfThree && endReason === 'time'
            ? 'Time also ends the match'
            : 'How it ended (optional)'}
        </AppText>
        <View className="flex-row flex-wrap gap-x-2">
          {END_REASONS.map(value => (
            <Chip
              key={value}
              label={END_REASON_LABELS[value]}
              isSelected={value === endReason}
              onPress={() => setEndReason(value === endReason ? null : value)}
            />
          ))}
        </View>
      </View>
      <View className={isLandscape ? 'flex-row gap-3' : 'gap-3'}>
        <View className={columnClass}>
          <ListGroup>
            {getSides(game).map(side => (
              <ListRow
                key={side.seat}
                title={formatWin(side)}
                leading={side.players.map(player => (
                  <LegendAvatar key={player.seat} legend={player} size={36} />
                ))}
                trailing={
                  <AppText variant="figureLarge" className="pr-1">
                    {side.score}
                  </AppText>
                }
                onPress={() => actions.endGame(createOutcome(game, side.seat, endReason))}
              />
            ))}
          </ListGroup>
        </View>
        <View className={columnClass}>
          <ListGroup>
            <ListRow
              icon="equal"
              title="Draw"
              trailing={null}
              onPress={() => actions.endGame(createOutcome(game, null, endReason))}
            />
            <ListRow
              icon="cancel"
              title="No result"
              subtitle={
                isBestOfThree ? 'Also ends the match without a result' : 'Left out of the stats'
              }
              isDestructive
              trailing={null}
              onPress={() => actions.endGame(NO_RESULT)}
            />
          </ListGroup>
        </View>
      </View>
    </Sheet>
  );
}
