import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatDuration, formatRelativeDay, MINUTE_MS} from '../../domain/common/dates';
import type {Game} from '../../domain/games/game';
import {getElapsedMs} from '../../domain/games/roundClock';
import {formatSideNames, getSides} from '../../domain/games/sides';
import {useActiveGame} from '../../hooks/useActiveGame';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useDeleteGames} from '../../hooks/useDeleteGames';
import {FIXED_COLORS, THEME_COLORS} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {ScoreHero} from './ScoreHero';

// A game that started longer ago was left, so its day says more than its duration.
const MAX_DURATION_MS = 180 * MINUTE_MS;

function formatAge({startedAt}: Game, at: string): string {
  const elapsedMs = getElapsedMs(startedAt, at);
  return elapsedMs > MAX_DURATION_MS
    ? formatRelativeDay(startedAt, new Date(at))
    : formatDuration(elapsedMs);
}

interface ResumeCardProps {
  gameId: string;
  height: number;
}

export function ResumeCard({gameId, height}: ResumeCardProps): ReactElement | null {
  const navigation = useAppNavigation();
  const deleteGames = useDeleteGames();
  const game = useActiveGame(gameId)?.game;
  const age = useCurrentTime(at => (game ? formatAge(game, at) : ''));
  if (!game) {
    return null;
  }
  const sides = getSides(game);
  const gameName = formatSideNames(sides);
  return (
    <ScoreHero sides={sides} height={height}>
      <View className="flex-row gap-2">
        <Touchable
          aria-label={`Resume ${gameName}`}
          onPress={() => navigation.navigate('Scoreboard', {gameId})}
          className="min-h-12 flex-1 flex-row items-center justify-center gap-2 rounded-xl bg-white">
          <Icon name="play" tint={FIXED_COLORS.nearBlack} />
          <AppText variant="subheading" style={{color: FIXED_COLORS.nearBlack}}>
            Resume
          </AppText>
          <AppText
            numberOfLines={1}
            className="shrink"
            style={{color: THEME_COLORS.light.textMuted}}>
            · {age}
          </AppText>
        </Touchable>
        <Touchable
          aria-label={`Delete ${gameName}`}
          onPress={() => deleteGames([gameId])}
          className="w-12 items-center justify-center rounded-xl bg-surfaceRaised">
          <Icon name="trash-can-outline" />
        </Touchable>
      </View>
    </ScoreHero>
  );
}
