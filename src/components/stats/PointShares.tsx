import type {ReactElement} from 'react';
import {View} from 'react-native';
import {sumBy} from '../../domain/common/lists';
import type {GamePlayer} from '../../domain/games/game';
import {POINT_STYLES} from '../../theme/domains';
import {FIXED_COLORS} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Panel} from '../common/Panel';

const POINT_KINDS = ['conquer', 'hold', 'other'] as const;

interface PointSharesProps {
  points: GamePlayer['points'];
}

/** The share of `points` that came from each kind of event. */
export function PointShares({points}: PointSharesProps): ReactElement {
  const totalCount = sumBy(POINT_KINDS, kind => points[kind]);
  if (totalCount === 0) {
    return (
      <Panel>
        <AppText color="textMuted">No points scored yet.</AppText>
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
            <View
              className="h-5 w-5 items-center justify-center rounded-full"
              style={{backgroundColor: POINT_STYLES[kind].color}}>
              <Icon name={POINT_STYLES[kind].icon} size={13} tint={FIXED_COLORS.ink} />
            </View>
            <AppText style={{fontSize: 14}}>
              {`${POINT_STYLES[kind].label} ${Math.round((points[kind] * 100) / totalCount)}%`}
            </AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}
