import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useThemeColors} from '../../context/ThemeContext';
import {createRange} from '../../domain/common/lists';
import {countPoints, type PointKind} from '../../domain/games/pointTrack';
import {POINT_STYLES} from '../../theme/domains';
import {FIXED_COLORS} from '../../theme/tokens';
import {Icon} from '../common/Icon';

const MIN_SINGLE_ROW_PIP_SIZE = 9;
const MAX_DOUBLE_ROW_PIP_SIZE = 13;
const GAP_SHARE = 0.22;
const MAX_PIP_COUNT = 20;

/** One row, or two even rows where one would make the pips too small. */
function getPipGrid(
  pipCount: number,
  width: number,
  maxPipSize: number,
): {size: number; columnCount: number} {
  const getFittingSize = (columnCount: number): number =>
    Math.floor(width / columnCount / (1 + GAP_SHARE));
  if (getFittingSize(pipCount) >= MIN_SINGLE_ROW_PIP_SIZE) {
    return {size: Math.min(maxPipSize, getFittingSize(pipCount)), columnCount: pipCount};
  }
  const columnCount = Math.ceil(pipCount / 2);
  return {size: Math.min(MAX_DOUBLE_ROW_PIP_SIZE, getFittingSize(columnCount)), columnCount};
}

interface PipProps {
  /** `undefined` for a point that is not yet scored. */
  kind: PointKind | undefined;
  size: number;
  isFinal: boolean;
}

const Pip = memo(function PipView({kind, size, isFinal}: PipProps): ReactElement {
  const {winner} = useThemeColors();
  const point = kind && POINT_STYLES[kind];
  const style = point
    ? {backgroundColor: point.color}
    : {backgroundColor: '#00000080', borderWidth: 1.5, borderColor: isFinal ? winner : '#FFFFFF66'};
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{width: size, height: size, ...style}}>
      {point && (
        <Icon name={point.icon} size={Math.round(size * 0.62)} tint={FIXED_COLORS.nearBlack} />
      )}
    </View>
  );
});

interface PointTrackProps {
  track: readonly PointKind[];
  targetScore: number;
  width: number;
  maxPipSize: number;
}

/** One pip per point up to the target, filled by how it was scored. */
export function PointTrack({track, targetScore, width, maxPipSize}: PointTrackProps): ReactElement {
  const pipCount = Math.min(MAX_PIP_COUNT, Math.max(targetScore, track.length));
  const {size, columnCount} = getPipGrid(pipCount, width, maxPipSize);
  const {conquer, hold, other} = countPoints(track);
  return (
    <View
      accessible
      role="img"
      aria-label={`Points: ${conquer} Conquer, ${hold} Hold, ${other} other`}
      className="flex-row flex-wrap"
      style={{gap: size * GAP_SHARE, width: columnCount * size * (1 + GAP_SHARE)}}>
      {createRange(pipCount).map(index => (
        <Pip key={index} kind={track.at(index)} size={size} isFinal={index === targetScore - 1} />
      ))}
    </View>
  );
}
