import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {Rectangle} from '../../domain/common/geometry';
import {getUnrotatedBounds} from '../../domain/games/boardLayout';
import type {GamePlayer, Rotation} from '../../domain/games/game';
import type {PointKind} from '../../domain/games/pointTrack';
import {getSideName} from '../../domain/games/sides';
import {memoByContent} from '../common/memoByContent';
import {FrameBackground} from './FrameBackground';
import {FrameHeader} from './FrameHeader';
import {NameEditor} from './NameEditor';
import {PointTrack} from './PointTrack';
import {ScoreButtons} from './ScoreButtons';
import {getScoreWidth, ScoreFigure} from './ScoreFigure';
import {getFrameMetrics, MIN_TOUCH_SIZE} from './frameMetrics';
import type {FrameActions, NameDraft} from './useBoardActions';

interface PlayerFrameProps {
  /** One player, or the two of a team. */
  players: GamePlayer[];
  track: PointKind[];
  targetScore: number;
  firstSeat: number | null;
  gameWinCount: number;
  bounds: Rectangle;
  rotation: Rotation;
  /** Present while a name on this frame is being edited. */
  nameDraft: NameDraft | null;
  actions: FrameActions;
}

function PlayerFrameView({
  players,
  track,
  targetScore,
  firstSeat,
  gameWinCount,
  bounds,
  rotation,
  nameDraft,
  actions,
}: PlayerFrameProps): ReactElement {
  const {seat, score} = players[0];
  const side = {seat, score, players};
  const sideName = getSideName(side);
  const contentBounds = getUnrotatedBounds(bounds, rotation);
  const metrics = getFrameMetrics(contentBounds);
  const {shape, scale, padding, gap, infoWidth} = metrics;
  const heightBelowEditor = contentBounds.height - 2 * padding - gap - MIN_TOUCH_SIZE;
  const scoreHeight = Math.min(metrics.scoreHeight, nameDraft ? heightBelowEditor : Infinity);
  const isAtTarget = score >= targetScore;
  const isTrackBeside = shape === 'compact' || shape === 'wide';
  const trackWidth = infoWidth - (isTrackBeside ? getScoreWidth(score, scoreHeight) + 2 * gap : 0);

  // A team has two Legends, so its long press opens the menu, which asks whose.
  const longPress = Gesture.LongPress()
    .withTestId(`long-press-${seat}`)
    .enabled(nameDraft === null)
    .runOnJS(true)
    .onStart(() => actions.openPrompt({kind: players.length > 1 ? 'menu' : 'legend', seat}));

  return (
    <View
      role="group"
      aria-label={`Frame of ${sideName}`}
      className="absolute"
      style={{...bounds, zIndex: nameDraft ? 2 : 0}}>
      <View
        testID={`frame-${seat}`}
        className="absolute"
        style={{
          ...contentBounds,
          padding,
          gap,
          flexDirection: shape === 'wide' ? 'row' : 'column',
          transform: [{rotate: `${rotation}deg`}],
        }}>
        <FrameBackground players={players} metrics={metrics} isAtTarget={isAtTarget} />
        <GestureDetector gesture={longPress}>
          <View collapsable={false} className="flex-1 justify-end">
            <View className={isTrackBeside ? 'flex-row items-end' : ''} style={{gap: gap * 1.25}}>
              <ScoreFigure
                sideName={sideName}
                score={score}
                height={scoreHeight}
                isAtTarget={isAtTarget}
              />
              <PointTrack
                track={track}
                targetScore={targetScore}
                width={trackWidth}
                maxPipSize={(isTrackBeside ? 20 : 24) * scale}
              />
            </View>
            {nameDraft ? (
              <NameEditor
                text={nameDraft.text}
                onChangeText={text => actions.setNameDraft({...nameDraft, text})}
                onDone={() => actions.finishRenaming(nameDraft)}
              />
            ) : (
              <FrameHeader
                side={side}
                firstSeat={firstSeat}
                gameWinCount={gameWinCount}
                metrics={metrics}
                actions={actions}
              />
            )}
          </View>
        </GestureDetector>
        {!nameDraft && (
          <ScoreButtons
            sideName={sideName}
            metrics={metrics}
            seat={seat}
            onScore={actions.requestScore}
          />
        )}
      </View>
    </View>
  );
}

export const PlayerFrame = memoByContent(PlayerFrameView);
