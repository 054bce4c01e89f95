import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {MonthTally} from '../../domain/stats/playerStats';
import {getTotalCount, getWinRate} from '../../domain/stats/tally';
import {AppText} from '../common/AppText';
import {Panel} from '../common/Panel';
import {describeTally} from './statsLabels';

const MAX_BAR_HEIGHT = 96;
const MAX_MONTHS_WITH_NAMES = 6;

/** From the top of a bar to its base. */
const SEGMENTS = [
  {outcome: 'loss', label: 'Losses', colorClass: 'bg-textMuted opacity-40'},
  {outcome: 'draw', label: 'Draws', colorClass: 'bg-winner'},
  {outcome: 'win', label: 'Wins', colorClass: 'bg-primary'},
] as const;

interface MonthChartProps {
  months: readonly MonthTally[];
}

/** One bar per month: its height is the number of games, and its label the win rate. */
export function MonthChart({months}: MonthChartProps): ReactElement {
  const gameHeight = MAX_BAR_HEIGHT / Math.max(...months.map(({tally}) => getTotalCount(tally)));
  const isDense = months.length > MAX_MONTHS_WITH_NAMES;
  return (
    <Panel className="gap-3">
      <View className="flex-row items-end justify-center">
        {months.map(({startDate, tally}) => (
          <View
            key={startDate.getTime()}
            accessible
            role="img"
            aria-label={`${format(startDate, 'MMMM yyyy')}: ${describeTally(tally)}`}
            className="max-w-24 flex-1 items-center gap-1">
            <AppText
              variant="figure"
              allowFontScaling={!isDense}
              style={{fontSize: isDense ? 13 : 17}}>
              {getTotalCount(tally) === 0
                ? '–'
                : `${Math.round(getWinRate(tally) * 100)}${isDense ? '' : '%'}`}
            </AppText>
            <View className="w-3/5 overflow-hidden rounded-md">
              {SEGMENTS.filter(({outcome}) => tally[outcome] > 0).map(({outcome, colorClass}) => (
                <View
                  key={outcome}
                  className={colorClass}
                  style={{height: Math.max(2, tally[outcome] * gameHeight)}}
                />
              ))}
            </View>
            <AppText variant="small" color="textMuted">
              {format(startDate, isDense ? 'MMMMM' : 'MMM')}
            </AppText>
          </View>
        ))}
      </View>
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
        {[...SEGMENTS].reverse().map(({label, colorClass}) => (
          <View key={label} className="flex-row items-center gap-1.5">
            <View className={`h-2.5 w-2.5 rounded-sm ${colorClass}`} />
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}
