import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {formatCount} from '../../domain/common/text';
import {getLegendLabel, type LegendName} from '../../domain/stats/leaderboard';
import {getMirrorGameCount} from '../../domain/stats/matchups';
import {formatTally, type Tally} from '../../domain/stats/tally';
import {FIXED_COLORS} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {LegendAvatar} from '../common/LegendAvatar';
import {Touchable} from '../common/Touchable';
import {getFigureSize} from './figureSize';
import {getShortLegendLabel} from './statsLabels';

const MAX_FIGURE_SIZE = 20;

interface CellFrame {
  left: number;
  top: number;
  size: number;
}

interface MatchupHeaderCellProps extends CellFrame {
  legendName: LegendName;
  isSelected: boolean;
  onPress: (legendName: LegendName) => void;
}

export const MatchupHeaderCell = memo(function MatchupHeaderCellView({
  legendName,
  isSelected,
  onPress,
  left,
  top,
  size,
}: MatchupHeaderCellProps): ReactElement {
  return (
    <Touchable
      aria-label={`${getLegendLabel(legendName)} matchups`}
      aria-selected={isSelected}
      onPress={() => onPress(legendName)}
      className="absolute overflow-hidden"
      style={{left, top, borderRadius: size * 0.22}}>
      <LegendAvatar legend={{legendName}} size={size} />
      <View
        className={`absolute inset-x-0 bottom-0 px-1 ${isSelected ? 'bg-primary' : 'bg-black/70'}`}>
        <AppText
          variant="figure"
          color="onPrimary"
          numberOfLines={1}
          allowFontScaling={false}
          className="text-center"
          style={[{fontSize: 12}, !isSelected && {color: FIXED_COLORS.white}]}>
          {getShortLegendLabel(legendName)}
        </AppText>
      </View>
    </Touchable>
  );
});

interface CellContent {
  figure: string;
  note?: string;
  description: string;
  backgroundClass: string;
}

function getMirrorContent(tally: Tally): CellContent {
  const gameCount = getMirrorGameCount(tally);
  return {
    figure: String(gameCount),
    note: 'mirror',
    description: formatCount(gameCount, 'mirror game'),
    backgroundClass: 'bg-surfaceRaised',
  };
}

function getMatchupContent(tally: Tally): CellContent {
  const leadClass = tally.win > tally.loss ? 'bg-successContainer' : 'bg-errorContainer';
  return {
    figure: formatTally({...tally, draw: 0}),
    note: tally.draw > 0 ? formatCount(tally.draw, 'draw') : undefined,
    description: formatTally(tally),
    backgroundClass: tally.win === tally.loss ? 'bg-surfaceRaised' : leadClass,
  };
}

interface MatchupCellProps extends CellFrame {
  legendName: LegendName;
  opponentName: LegendName;
  /** Absent if the two have not met. */
  tally: Tally | undefined;
  onPress: (legendName: LegendName, opponentName: LegendName) => void;
}

export const MatchupCell = memo(function MatchupCellView({
  legendName,
  opponentName,
  tally,
  onPress,
  left,
  top,
  size,
}: MatchupCellProps): ReactElement {
  const style = {left, top, width: size, height: size};
  if (!tally) {
    return (
      <View
        className="absolute items-center justify-center rounded-[10px] bg-surfaceRaised"
        style={style}>
        <View className="h-1 w-1 rounded-full bg-textMuted" />
      </View>
    );
  }
  const {figure, note, description, backgroundClass} =
    legendName === opponentName ? getMirrorContent(tally) : getMatchupContent(tally);
  return (
    <Touchable
      aria-label={`${getLegendLabel(legendName)} against ${getLegendLabel(opponentName)}: ${description}`}
      onPress={() => onPress(legendName, opponentName)}
      className={`absolute items-center justify-center rounded-[10px] ${backgroundClass}`}
      style={style}>
      <AppText
        variant="figure"
        allowFontScaling={false}
        style={{fontSize: getFigureSize(figure, size, MAX_FIGURE_SIZE)}}>
        {figure}
      </AppText>
      {note ? (
        <AppText
          variant="small"
          color="textMuted"
          allowFontScaling={false}
          numberOfLines={1}
          className="-mt-0.5">
          {note}
        </AppText>
      ) : null}
    </Touchable>
  );
});
