import {type ReactElement, useMemo, useState} from 'react';
import {View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {Button} from '../../components/common/Button';
import {IconButton} from '../../components/common/IconButton';
import {Screen, ScreenScrollView} from '../../components/common/Screen';
import {TabHeader} from '../../components/common/ScreenHeader';
import {OpenMatchCard} from '../../components/play/OpenMatchCard';
import {RecentGames} from '../../components/play/RecentGames';
import {ResumeCard} from '../../components/play/ResumeCard';
import {WelcomeCard} from '../../components/play/WelcomeCard';
import {ToolsSheet} from '../../components/tools/ToolsSheet';
import type {ActiveGame} from '../../domain/games/game';
import {hasEnded} from '../../domain/games/history';
import {getLatestGames} from '../../domain/games/recent';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCollectionSelector} from '../../hooks/useCollection';
import {useContentFrame} from '../../hooks/useContentFrame';
import {useEndedGames} from '../../hooks/useEndedGames';
import {useRematch} from '../../hooks/useRematch';

const RECENT_GAME_COUNT = 4;
const OLDER_CARD_HEIGHT = 150;

/** Newest first. */
function selectUnfinishedGameIds(activeGames: ActiveGame[] = []): string[] {
  return activeGames
    .filter(activeGame => !hasEnded(activeGame))
    .map(({game}) => game.id)
    .reverse();
}

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const startRematch = useRematch();
  const frame = useContentFrame();
  const [isToolsOpen, setIsToolsOpen] = useState(false);
  const endedGames = useEndedGames();
  const recentGames = useMemo(
    () => endedGames && getLatestGames(endedGames, RECENT_GAME_COUNT),
    [endedGames],
  );
  const lastGame = recentGames?.[0];
  // Home stays mounted beneath the Scoreboard, so only a game's own card follows its score.
  const [newestGameId, ...olderGameIds] = useCollectionSelector(
    'activeGames',
    useShallow(selectUnfinishedGameIds),
  );
  const isLandscape = frame.width > frame.height;
  const cardHeight = Math.min(frame.width * 0.62, Math.max(frame.height * 0.3, 175));
  const columnClass = `gap-3 ${isLandscape ? 'flex-1' : ''}`;

  return (
    <Screen edges={['top']}>
      <TabHeader
        title="Runetally"
        trailing={
          <IconButton icon="dice-multiple" label="Tools" onPress={() => setIsToolsOpen(true)} />
        }
      />
      <ScreenScrollView>
        <View className={isLandscape ? 'flex-row gap-4' : 'gap-3'}>
          <View className={columnClass}>
            {recentGames?.length === 0 && !newestGameId && <WelcomeCard />}
            {newestGameId && <ResumeCard gameId={newestGameId} height={cardHeight} />}
            {lastGame?.matchId && <OpenMatchCard matchId={lastGame.matchId} height={cardHeight} />}
            <View className="flex-row gap-2.5">
              <Button
                label="New game"
                icon="plus"
                className="grow"
                onPress={() => navigation.navigate('NewGame')}
              />
              {lastGame && (
                <Button
                  label="Rematch"
                  icon="repeat"
                  variant="secondary"
                  onPress={() => startRematch(lastGame)}
                />
              )}
            </View>
            {olderGameIds.map(gameId => (
              <ResumeCard key={gameId} gameId={gameId} height={OLDER_CARD_HEIGHT} />
            ))}
          </View>
          <View className={columnClass}>
            <RecentGames games={recentGames} />
          </View>
        </View>
      </ScreenScrollView>
      {isToolsOpen && <ToolsSheet onClose={() => setIsToolsOpen(false)} />}
    </Screen>
  );
}
