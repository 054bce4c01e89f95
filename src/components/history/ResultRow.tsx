import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {splitCardName} from '../../domain/cards/card';
import type {GamePlayer} from '../../domain/games/game';
import {getSideName, type Side} from '../../domain/games/sides';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {AvatarGroup} from './AvatarGroup';

const NARROW_SCREEN_WIDTH = 360;
const WIDE_SCREEN_WIDTH = 600;

interface PlayerNamesProps {
  players: readonly GamePlayer[];
  alignment: 'left' | 'right';
  isWinner?: boolean;
}

function PlayerNames({players, alignment, isWinner = false}: PlayerNamesProps): ReactElement {
  const {width, height} = useSafeAreaFrame();
  // In landscape, a row often has only one of two columns.
  const isWide = width >= WIDE_SCREEN_WIDTH && width < height;
  const legendName = players.length === 1 ? players[0].legendName : null;
  return (
    <View className={`flex-1 ${alignment === 'left' ? 'items-start' : 'items-end'}`}>
      {players.map(({seat, name}) => (
        <View key={seat} className="max-w-full flex-row items-center gap-1">
          {isWinner && <Icon name="crown" size={15} color="winner" />}
          <AppText
            variant={players.length > 2 ? 'captionStrong' : 'bodyStrong'}
            numberOfLines={1}
            className="shrink">
            {name}
          </AppText>
        </View>
      ))}
      {legendName !== null && (
        <AppText variant="caption" color="textMuted" numberOfLines={1} className="max-w-full">
          {isWide ? legendName : splitCardName(legendName).shortName}
        </AppText>
      )}
    </View>
  );
}

function describeSide(side: Side, isWinner: boolean): string {
  const legendNames = side.players.flatMap(({legendName}) =>
    legendName === null ? [] : [splitCardName(legendName).shortName],
  );
  const legends = legendNames.length === 0 ? '' : ` (${legendNames.join(' & ')})`;
  return `${getSideName(side)}${legends} ${isWinner ? 'won ' : ''}${side.score}`;
}

interface ResultRowProps {
  /** From `rankSides`. */
  sides: readonly Side[];
  hasWinner: boolean;
  caption: string;
  /** Marks a result without a winner, such as "Draw". */
  status?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** The leading side on the left, the others on the right, and their scores between them. */
export function ResultRow({
  sides,
  hasWinner,
  caption,
  status,
  isDisabled,
  onPress,
}: ResultRowProps): ReactElement {
  const avatarSize = useSafeAreaFrame().width < NARROW_SCREEN_WIDTH ? 34 : 44;
  const [leader, ...others] = sides;
  const otherPlayers = others.flatMap(side => side.players);
  const descriptions = sides.map(side => describeSide(side, hasWinner && side === leader));
  return (
    <Touchable
      aria-label={[...descriptions, status, caption].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-16 justify-center px-3 py-2.5">
      <View className="flex-row items-center gap-2">
        <AvatarGroup players={leader.players} size={avatarSize} />
        <PlayerNames players={leader.players} alignment="left" isWinner={hasWinner} />
        <View className="items-center">
          <AppText variant="figure" color={hasWinner ? 'text' : 'textMuted'}>
            {leader.score}
            <AppText variant="figure" color="textMuted" style={others.length > 1 && {fontSize: 16}}>
              {` – ${others.map(side => side.score).join(', ')}`}
            </AppText>
          </AppText>
          <AppText variant="caption" color="textMuted" style={{fontSize: 12}}>
            {caption}
          </AppText>
        </View>
        <PlayerNames players={otherPlayers} alignment="right" />
        <AvatarGroup players={otherPlayers} size={avatarSize} />
      </View>
      {status ? (
        <View className="items-center pt-1">
          <Badge label={status} />
        </View>
      ) : null}
    </Touchable>
  );
}
