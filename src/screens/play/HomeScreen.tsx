import {type ReactElement, useMemo, useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/common/Button';
import {IconButton} from '../../components/common/IconButton';
import {Screen, ScreenScrollView} from '../../components/common/Screen';
import {TabHeader} from '../../components/common/ScreenHeader';
import {FirstSteps} from '../../components/play/FirstSteps';
import {OpenMatchCard} from '../../components/play/OpenMatchCard';
import {RecentGames} from '../../components/play/RecentGames';
import {ResumeCard} from '../../components/play/ResumeCard';
import {WelcomeCard} from '../../components/play/WelcomeCard';
import {ToolsSheet} from '../../components/tools/ToolsSheet';
import {getLatestGames} from '../../domain/games/recent';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useBestOfThreeResult} from '../../hooks/useBestOfThreeResult';
import {useContentFrame} from '../../hooks/useContentFrame';
import {useEndedGames} from '../../hooks/useEndedGames';
import {useRematch} from '../../hooks/useRematch';
import {useUnfinishedGameIds} from '../../hooks/useUnfinishedGameIds';

const RECENT_GAME_COUNTS = {phone: 4, tablet: 8};
const MIN_TABLET_HEIGHT = 1000;
const CARD_WIDTH_SHARE = 0.62;
const CARD_HEIGHT_SHARE = 0.3;
const MIN_CARD_HEIGHT = 175;

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const startRematch = useRematch();
  const frame = useContentFrame();
  const [isToolsOpen, setIsToolsOpen] = useState(false);
  const endedGames = useEndedGames();
  const recentGameCount = RECENT_GAME_COUNTS[frame.height < MIN_TABLET_HEIGHT ? 'phone' : 'tablet'];
  const recentGames = useMemo(
    () => endedGames && getLatestGames(endedGames, recentGameCount),
    [endedGames, recentGameCount],
  );
  const lastGame = recentGames?.[0];
  const isMatchUndecided = useBestOfThreeResult(lastGame?.matchId ?? null)?.status === 'inProgress';
  const [newestGameId, ...olderGameIds] = useUnfinishedGameIds();
  const cardHeight = Math.min(
    frame.width * CARD_WIDTH_SHARE,
    Math.max(frame.height * CARD_HEIGHT_SHARE, MIN_CARD_HEIGHT),
  );
  const columnClass = `gap-3 ${frame.isLandscape ? 'flex-1' : ''}`;

  return (
    <Screen edges={['top']}>
      <TabHeader
        title="Runetally"
        trailing={
          <IconButton icon="dice-multiple" label="Tools" onPress={() => setIsToolsOpen(true)} />
        }
      />
      <ScreenScrollView>
        <View className={frame.isLandscape ? 'flex-row gap-4' : 'gap-3'}>
          <View className={columnClass}>
            {recentGames?.length === 0 && !newestGameId && <WelcomeCard height={cardHeight} />}
            {newestGameId && <ResumeCard gameId={newestGameId} height={cardHeight} />}
            {lastGame?.matchId && <OpenMatchCard matchId={lastGame.matchId} height={cardHeight} />}
            <View className="flex-row gap-2.5">
              <Button
                label="New game"
                icon="plus"
                className="grow"
                onPress={() => navigation.navigate('NewGame')}
              />
              {lastGame && !isMatchUndecided && (
                <Button
                  label="Rematch"
                  icon="repeat"
                  variant="secondary"
                  onPress={() => startRematch(lastGame)}
                />
              )}
            </View>
            {olderGameIds.map(gameId => (
              <ResumeCard key={gameId} gameId={gameId} height={cardHeight} />
            ))}
          </View>
          <View className={columnClass}>
            {recentGames?.length === 0 ? (
              <FirstSteps onOpenTools={() => setIsToolsOpen(true)} />
            ) : (
              <RecentGames games={recentGames} />
            )}
          </View>
        </View>
      </ScreenScrollView>
      {isToolsOpen && <ToolsSheet onClose={() => setIsToolsOpen(false)} />}
    </Screen>
  );
}
