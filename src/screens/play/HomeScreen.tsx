import {type ReactElement, useMemo, useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/common/Button';
import {IconButton} from '../../components/common/IconButton';
import {Screen, ScreenScrollView} from '../../components/common/Screen';
import {TabHeader} from '../../components/common/ScreenHeader';
import {OpenMatchCard} from '../../components/play/OpenMatchCard';
import {RecentGames} from '../../components/play/RecentGames';
import {ResumeCard} from '../../components/play/ResumeCard';
import {WelcomeCard} from '../../components/play/WelcomeCard';
import {ToolsSheet} from '../../components/tools/ToolsSheet';
import {hasEnded} from '../../domain/games/history';
import {getLatestGames} from '../../domain/games/recent';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCollection} from '../../hooks/useCollection';
import {useContentFrame} from '../../hooks/useContentFrame';
import {useEndedGames} from '../../hooks/useEndedGames';
import {useRematch} from '../../hooks/useRematch';

const RECENT_GAME_COUNT = 4;
const OLDER_CARD_HEIGHT = 150;

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const startRematch = useRematch();
  const frame = useContentFrame();
  const [isToolsOpen, setIsToolsOpen] = useState(false);
  const activeGames = useCollection('activeGames');
  const endedGames = useEndedGames();
  const recentGames = useMemo(
    () => endedGames && getLatestGames(endedGames, RECENT_GAME_COUNT),
    [endedGames],
  );
  const lastGame = recentGames?.[0];
  const [newestGame, ...olderGames] = (activeGames ?? [])
    .filter(activeGame => !hasEnded(activeGame))
    .map(({game}) => game)
    .reverse();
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
            {recentGames?.length === 0 && !newestGame && <WelcomeCard />}
            {newestGame && <ResumeCard game={newestGame} height={cardHeight} />}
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
            {olderGames.map(game => (
              <ResumeCard key={game.id} game={game} height={OLDER_CARD_HEIGHT} />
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
