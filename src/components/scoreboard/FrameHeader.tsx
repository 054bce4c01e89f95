import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatCount} from '../../domain/common/text';
import type {GamePlayer} from '../../domain/games/game';
import {getSideName, type Side} from '../../domain/games/sides';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {PlayerLabel} from './PlayerLabel';
import type {FrameMetrics} from './frameMetrics';
import type {FrameActions} from './useBoardActions';

const PILL_CLASS = 'min-w-9 flex-row items-center justify-center rounded-full bg-[#1E1E1ECC]';
const MIN_INLINE_XP_WIDTH = 260;

interface FrameHeaderProps {
  side: Side;
  firstSeat: number | null;
  gameWinCount: number;
  metrics: FrameMetrics;
  actions: FrameActions;
}

/** Overlays the top of the frame, so that its 44 dp controls take no height from the score. */
export function FrameHeader({
  side,
  firstSeat,
  gameWinCount,
  metrics,
  actions,
}: FrameHeaderProps): ReactElement {
  const isTeam = side.players.length > 1;
  const isXpBelow = isTeam || metrics.infoWidth < MIN_INLINE_XP_WIDTH;

  function renderXpButton({seat, name, xp}: GamePlayer): ReactElement | null {
    return xp === null ? null : (
      <Touchable
        key={seat}
        aria-label={`Add XP for ${name}, now ${xp}`}
        onPress={() => actions.setXp(seat, xp + 1)}
        className={`h-11 ${isXpBelow ? '' : 'justify-center'}`}>
        <View className={`${PILL_CLASS} gap-1 pl-3 pr-2 ${isXpBelow ? 'h-7' : 'h-9'}`}>
          <AppText
            variant={isXpBelow ? 'captionStrong' : 'bodyStrong'}
            allowFontScaling={false}
            numberOfLines={1}
            className="max-w-24">
            {isTeam ? `XP ${xp} · ${name}` : `XP ${xp}`}
          </AppText>
          <Icon name="plus" size={16} color="textMuted" />
        </View>
      </Touchable>
    );
  }

  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0">
      <View pointerEvents="box-none" className="flex-row items-start">
        <View pointerEvents="box-none" className="flex-1 flex-row gap-3 pl-0.5">
          {side.players.map(player => (
            <View key={player.seat} pointerEvents="box-none" className="flex-1 flex-row">
              <PlayerLabel
                player={player}
                isFirst={player.seat === firstSeat}
                isOnArt={!isTeam}
                metrics={metrics}
                onPress={() => actions.startRenaming(player)}
              />
            </View>
          ))}
        </View>
        <View className="-mr-1 -mt-1 flex-row items-center gap-0.5">
          {gameWinCount > 0 && (
            <View
              accessible
              aria-label={`${getSideName(side)}: ${formatCount(gameWinCount, 'game')} won`}
              className={`${PILL_CLASS} h-9`}>
              <Icon name="crown" size={20} color="winner" />
            </View>
          )}
          {!isXpBelow && side.players.map(renderXpButton)}
          <Touchable
            aria-label={`Menu for ${getSideName(side)}`}
            onPress={() => actions.openPrompt({kind: 'menu', seat: side.seat})}
            className="h-11 w-11 items-center justify-center">
            <View className={`${PILL_CLASS} h-9`}>
              <Icon name="dots-horizontal" />
            </View>
          </Touchable>
        </View>
      </View>
      {isXpBelow && (
        <View pointerEvents="box-none" className={`items-end ${isTeam ? 'pt-2.5' : '-mt-0.5'}`}>
          {side.players.map(renderXpButton)}
        </View>
      )}
    </View>
  );
}
