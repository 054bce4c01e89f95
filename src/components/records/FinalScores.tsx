import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Game, GamePlayer} from '../../domain/games/game';
import {getSideName, getSides, isWinningSeat, type Side} from '../../domain/games/sides';
import {rankSides} from '../../domain/games/standings';
import {useDeck} from '../../hooks/useDecks';
import {POINT_KINDS, POINT_STYLES} from '../../theme/domains';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {EventIcon} from '../common/EventIcon';
import {Icon} from '../common/Icon';
import {LegendAvatar} from '../common/LegendAvatar';
import {ListGroup} from '../common/ListGroup';

function PlayerLine({player, isFirst}: {player: GamePlayer; isFirst: boolean}): ReactElement {
  const deckName = useDeck(player.deckId ?? undefined)?.name;
  // A deck's default name is its Legend's name.
  const details = [...new Set([player.legendName, deckName]), player.xp ? `${player.xp} XP` : null];
  return (
    <View className="flex-row items-center gap-3">
      <LegendAvatar legend={player} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="subheading" numberOfLines={1} className="max-w-full">
            {player.name}
          </AppText>
          {isFirst && <Badge label="Went first" tone="primary" />}
        </View>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {details.filter(Boolean).join(' · ') || 'No Legend'}
        </AppText>
      </View>
    </View>
  );
}

function PointCounts({points}: Pick<GamePlayer, 'points'>): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-1 pl-14">
      {POINT_KINDS.filter(kind => points[kind] > 0).map(kind => (
        <View key={kind} className="flex-row items-center gap-1">
          <EventIcon {...POINT_STYLES[kind]} size={16} />
          <AppText variant="small" color="textMuted">
            {points[kind]} {POINT_STYLES[kind].label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function SideRow({game, side}: {game: Game; side: Side}): ReactElement {
  const isWinner = isWinningSeat(game, side.seat);
  const {points} = side.players[0];
  return (
    <View className="gap-1.5 p-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-2">
          {side.players.map(player => (
            <PlayerLine
              key={player.seat}
              player={player}
              isFirst={player.seat === game.firstSeat}
            />
          ))}
        </View>
        {isWinner && <Icon name="crown" size={20} color="winner" />}
        <AppText
          variant="title"
          color={isWinner ? 'winner' : 'text'}
          aria-label={`Final score of ${getSideName(side)}: ${side.score}`}>
          {side.score}
        </AppText>
      </View>
      {points.conquer + points.hold > 0 && <PointCounts points={points} />}
    </View>
  );
}

export function FinalScores({game}: {game: Game}): ReactElement {
  return (
    <ListGroup>
      {rankSides(getSides(game), game.winnerSeat).map(side => (
        <SideRow key={side.seat} game={game} side={side} />
      ))}
    </ListGroup>
  );
}
