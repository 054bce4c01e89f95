import {Fragment, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Line, Path} from 'react-native-svg';
import {useThemeColors} from '../../context/ThemeContext';
import type {Game} from '../../domain/games/game';
import {formatElapsedTime} from '../../domain/games/roundClock';
import {getSideName, getSides} from '../../domain/games/sides';
import type {TimelineEntry} from '../../domain/games/timeline';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {getDomainStyle, SEAT_DOMAINS} from '../../theme/domains';
import {AppText} from '../common/AppText';
import {Panel} from '../common/Panel';

const CHART_HEIGHT = 156;
const PLOT_MARGIN = {left: 24, right: 6, vertical: 9};
/** Keeps the lines of tied sides apart. */
const LINE_SPACING = 3;

function getLineColor(sideIndex: number): string {
  return getDomainStyle(SEAT_DOMAINS[sideIndex][0]).color;
}

interface ScoreChartProps {
  game: Game;
  /** From `listScoreChanges`, and not empty. */
  changes: readonly TimelineEntry[];
}

function Plot({game, changes, width}: ScoreChartProps & {width: number}): ReactElement {
  const colors = useThemeColors();
  const sides = getSides(game);
  const durationMs = Math.max(1, changes[changes.length - 1].elapsedMs);
  const topScore = Math.max(game.targetScore, ...changes.map(({event}) => event.scoreAfter));
  const rightX = width - PLOT_MARGIN.right;
  const plotHeight = CHART_HEIGHT - 2 * PLOT_MARGIN.vertical;
  const gridScores = [0, Math.round(game.targetScore / 2), game.targetScore];

  const getX = (elapsedMs: number): number =>
    PLOT_MARGIN.left + (elapsedMs / durationMs) * (rightX - PLOT_MARGIN.left);
  const getY = (score: number): number =>
    PLOT_MARGIN.vertical + (1 - score / topScore) * plotHeight;

  const lines = sides.map((side, index) => {
    const offset = (index - (sides.length - 1) / 2) * LINE_SPACING;
    const steps = changes.map(
      ({elapsedMs, scores}) => `H${getX(elapsedMs)}V${getY(scores[index]) + offset}`,
    );
    return {
      color: getLineColor(index),
      path: `M${getX(0)} ${getY(0) + offset}${steps.join('')}`,
      endY: getY(side.score) + offset,
    };
  });

  return (
    <>
      <Svg width={width} height={CHART_HEIGHT}>
        {gridScores.map(score => (
          <Line
            key={score}
            x1={PLOT_MARGIN.left}
            x2={rightX}
            y1={getY(score)}
            y2={getY(score)}
            stroke={score === game.targetScore ? colors.winner : colors.border}
            strokeDasharray={score === 0 ? undefined : [4, 4]}
          />
        ))}
        {lines.map(({color, path, endY}) => (
          <Fragment key={color}>
            <Path d={`${path}V${getY(0)}H${getX(0)}Z`} fill={color} fillOpacity={0.09} />
            <Path d={path} fill="none" stroke={color} strokeWidth={2.5} strokeLinejoin="round" />
            <Circle cx={rightX} cy={endY} r={5} fill={color} stroke={colors.surface} />
          </Fragment>
        ))}
      </Svg>
      {gridScores.map(score => (
        <AppText
          key={score}
          variant="small"
          color={score === game.targetScore ? 'winner' : 'textMuted'}
          allowFontScaling={false}
          className="absolute left-0 w-4 text-right"
          style={{top: getY(score) - 8}}>
          {score}
        </AppText>
      ))}
    </>
  );
}

/** A step line for each side, from the start to the last point. */
export function ScoreChart({game, changes}: ScoreChartProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const durationMs = changes[changes.length - 1].elapsedMs;
  return (
    <Panel accessible role="img" aria-label="Chart of the scores over time" className="gap-1">
      <View className="flex-row flex-wrap gap-x-4 gap-y-1 pb-1">
        {getSides(game).map((side, index) => (
          <View key={side.seat} className="max-w-full flex-row items-center gap-1.5">
            <View className="h-1 w-4 rounded-full" style={{backgroundColor: getLineColor(index)}} />
            <AppText variant="captionStrong" numberOfLines={1} className="shrink">
              {getSideName(side)}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {side.score}
            </AppText>
          </View>
        ))}
      </View>
      <View onLayout={handleLayout} style={{height: CHART_HEIGHT}}>
        {size && <Plot game={game} changes={changes} width={size.width} />}
      </View>
      <View className="flex-row justify-between" style={{paddingLeft: PLOT_MARGIN.left}}>
        {[0, 0.5, 1].map(fraction => (
          <AppText key={fraction} variant="small" color="textMuted">
            {formatElapsedTime(fraction * durationMs)}
          </AppText>
        ))}
      </View>
    </Panel>
  );
}
