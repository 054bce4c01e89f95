import type {ReactElement} from 'react';
import {getLegendLabel, type LegendName, type LegendRow} from '../../domain/stats/leaderboard';
import {ExpandableList} from '../common/ExpandableList';
import {LegendAvatar} from '../common/LegendAvatar';
import {TallyRow} from './TallyRow';

interface LegendTallyListProps {
  rows: readonly LegendRow[];
  /** The rows are results against each Legend, not with it. */
  isOpposing?: boolean;
  onPress: (legendName: LegendName) => void;
}

export function LegendTallyList({
  rows,
  isOpposing = false,
  onPress,
}: LegendTallyListProps): ReactElement {
  return (
    <ExpandableList
      label={isOpposing ? 'matchups' : 'Legends'}
      rows={rows}
      renderRow={({legendName, tally}) => (
        <TallyRow
          key={String(legendName)}
          title={`${isOpposing ? 'vs ' : ''}${getLegendLabel(legendName)}`}
          tally={tally}
          leading={<LegendAvatar legend={{legendName}} size={40} />}
          onPress={() => onPress(legendName)}
        />
      )}
    />
  );
}
