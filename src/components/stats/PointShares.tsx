import type {ReactElement} from 'react';
import {View} from 'react-native';
import {sumBy} from '../../domain/common/lists';
import type {GamePlayer} from '../../domain/games/game';
import {POINT_KINDS, POINT_STYLES} from '../../theme/domains';
import {AppText} from '../common/AppText';
import {EventIcon} from '../common/EventIcon';
import {Panel} from '../common/Panel';

interface PointSharesProps {
  points: GamePlayer['points'];
}

/** The share of `points` that came from each kind of event. */
export function PointShares({points}: PointSharesProps): ReactElement {
  const totalCount = sumBy(POINT_KINDS, kind => points[kind]);
  if (totalCount === 0) {
    return (
      <Panel>
        <AppText color="textMuted">No points scored on the Scoreboard yet.</AppText>
      </Panel>
    );
  }
  return (
    <Panel className="gap-3">
      <View aria-hidden className="h-3 flex-row gap-0.5 overflow-hidden rounded-full">
        {POINT_KINDS.filter(kind => points[kind] > 0).map(kind => (
          <View
            key={kind}
            style={{flex: points[kind], backgroundColor: POINT_STYLES[kind].color}}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {POINT_KINDS.map(kind => (
          <View key={kind} className="flex-row items-center gap-1.5">
            <EventIcon {...POINT_STYLES[kind]} size={20} />
            <AppText style={{fontSize: 14}}>
              {`${POINT_STYLES[kind].label} ${Math.round((points[kind] * 100) / totalCount)}%`}
            </AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}
