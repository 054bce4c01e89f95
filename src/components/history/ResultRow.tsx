import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {parseCardName} from '../../domain/cards/card';
import type {GamePlayer} from '../../domain/games/game';
import {getSideName, type Side} from '../../domain/games/sides';
import {AppText} from '../common/AppText';
import {AvatarGroup} from '../common/AvatarGroup';
import {Badge} from '../common/Badge';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

const NARROW_SCREEN_WIDTH = 360;
const WIDE_SCREEN_WIDTH = 600;
/** The characters of a name that fit in half a row on a phone. The crown takes two. */
const HALF_ROW_LENGTH = 10;
const CROWN_LENGTH = 2;
/** Bounds the share of the row width that one column takes. */
const COLUMN_LENGTH = {min: 8, max: 13};

function getColumnLength(players: readonly GamePlayer[], isWinner: boolean): number {
  const nameLength = Math.max(...players.map(({name}) => name.length));
  const length = nameLength + (isWinner ? CROWN_LENGTH : 0);
  return Math.min(COLUMN_LENGTH.max, Math.max(COLUMN_LENGTH.min, length));
}

interface PlayerNamesProps {
  players: readonly GamePlayer[];
  alignment: 'left' | 'right';
  isWinner?: boolean;
  isWide: boolean;
  /** A name of the row exceeds half of it. The columns then share the width by their length. */
  isCrowded: boolean;
}

function PlayerNames({
  players,
  alignment,
  isWinner = false,
  isWide,
  isCrowded,
}: PlayerNamesProps): ReactElement {
  const legendName = players.length === 1 ? players[0].legendName : null;
  return (
    <View
      className={alignment === 'left' ? 'items-start' : 'items-end'}
      style={{flex: isCrowded ? getColumnLength(players, isWinner) : 1}}>
      {players.map(({seat, name}) => (
        <View key={seat} className="max-w-full flex-row items-center gap-1">
          {isWinner && <Icon name="crown" size={15} color="winner" />}
          <AppText
            variant={isCrowded || players.length > 2 ? 'captionStrong' : 'bodyStrong'}
            numberOfLines={1}
            className="shrink">
            {name}
          </AppText>
        </View>
      ))}
      {legendName !== null && (
        <AppText variant="caption" color="textMuted" numberOfLines={1} className="max-w-full">
          {isWide ? legendName : parseCardName(legendName).shortName}
        </AppText>
      )}
    </View>
  );
}

function describeSide(side: Side, isWinner: boolean): string {
  const legendNames = side.players.flatMap(({legendName}) =>
    legendName === null ? [] : [parseCardName(legendName).shortName],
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
  const {width, height} = useSafeAreaFrame();
  const avatarSize = width < NARROW_SCREEN_WIDTH ? 34 : 44;
  const [leader, ...others] = sides;
  const otherPlayers = others.flatMap(side => side.players);
  // In landscape, a row often has only one of two columns.
  const isWide = width >= WIDE_SCREEN_WIDTH && width < height;
  const columnLengths = [
    getColumnLength(leader.players, hasWinner),
    getColumnLength(otherPlayers, false),
  ];
  const layout = {isWide, isCrowded: !isWide && Math.max(...columnLengths) > HALF_ROW_LENGTH};
  const descriptions = sides.map(side => describeSide(side, hasWinner && side === leader));
  return (
    <Touchable
      aria-label={[...descriptions, status, caption].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-16 justify-center px-3 py-2.5">
      <View className="flex-row items-center gap-2">
        <AvatarGroup players={leader.players} size={avatarSize} />
        <PlayerNames players={leader.players} alignment="left" isWinner={hasWinner} {...layout} />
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
        <PlayerNames players={otherPlayers} alignment="right" {...layout} />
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
