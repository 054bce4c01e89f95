import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {Pressable, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {getBoardLayout, getSeatRotation} from '../../domain/games/boardLayout';
import type {ActiveGame} from '../../domain/games/game';
import {getPointTrack} from '../../domain/games/pointTrack';
import {isTimeCalled} from '../../domain/games/roundClock';
import {findUndoableEvent} from '../../domain/games/scoring';
import {getSides} from '../../domain/games/sides';
import {useBestOfThreeResult} from '../../hooks/useBestOfThreeResult';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useMatch} from '../../hooks/useMatch';
import {BoardPrompts} from './BoardPrompts';
import {BoardToolbar} from './BoardToolbar';
import {PlayerFrame} from './PlayerFrame';
import {getClockCaptionParts} from './ToolbarClock';
import {useBoardActions} from './useBoardActions';

const MIN_BOARD_MARGIN = 6;

interface BoardProps {
  activeGame: ActiveGame;
}

export function Board({activeGame: {game, events}}: BoardProps): ReactElement {
  const {prompt, nameDraft, actions} = useBoardActions(game.id);
  const match = useMatch(game.matchId);
  const matchResult = useBestOfThreeResult(game.matchId);
  const clock = match?.clock ?? null;
  const isTimeUp = useCurrentTime(at => clock !== null && isTimeCalled(clock, at));

  const openTimePrompt = useEffectEvent(() => {
    if (clock?.endedTurnCount === 0) {
      actions.openTimePrompt();
    }
  });
  useEffect(() => {
    if (isTimeUp) {
      openTimePrompt();
    }
  }, [isTimeUp]);

  const screen = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [left, right, top, bottom] = [insets.left, insets.right, insets.top, insets.bottom].map(
    inset => Math.max(inset, MIN_BOARD_MARGIN),
  );
  const size = {width: screen.width - left - right, height: screen.height - top - bottom};
  const sides = getSides(game);
  const layout = getBoardLayout(sides.length, size);

  return (
    <View testID="board" className="absolute" style={{left, top, ...size}}>
      {sides.map(({seat, players}, index) => {
        const {bounds} = layout.frames[index];
        const isRenaming = players.some(player => player.seat === nameDraft?.seat);
        return (
          <PlayerFrame
            key={seat}
            players={players}
            track={getPointTrack(events, seat)}
            targetScore={game.targetScore}
            firstSeat={game.firstSeat}
            gameWinCount={matchResult?.winCounts[index] ?? 0}
            // The keyboard opens upright at the bottom, so the edited frame is drawn unrotated at the top.
            bounds={isRenaming ? {...bounds, top: 0} : bounds}
            rotation={isRenaming ? 0 : getSeatRotation(game, seat, layout)}
            nameDraft={isRenaming ? nameDraft : null}
            actions={actions}
          />
        );
      })}
      <BoardToolbar
        {...layout.toolbar}
        startedAt={game.startedAt}
        clock={clock}
        isTimeUp={isTimeUp}
        captionParts={getClockCaptionParts(game, clock, matchResult)}
        canUndo={findUndoableEvent(events) !== undefined}
        actions={actions}
      />
      {nameDraft && (
        <Pressable
          aria-hidden
          focusable={false}
          onPress={() => actions.finishRenaming(nameDraft)}
          className="absolute inset-0 z-[1] bg-black/90"
        />
      )}
      {prompt && (
        <BoardPrompts prompt={prompt} game={game} match={match} layout={layout} actions={actions} />
      )}
    </View>
  );
}
