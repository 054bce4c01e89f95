import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {MonthTally} from '../../domain/stats/playerStats';
import {formatTally, getTotalCount, getWinRate, isSmallSample} from '../../domain/stats/tally';
import {AppText} from '../common/AppText';
import {Panel} from '../common/Panel';
import {describeTally} from './statsLabels';

const MAX_MONTHS_WITH_NAMES = 6;

interface MonthChartProps {
  months: readonly MonthTally[];
}

/** One bar per month, filled to its win rate. A small sample is muted. */
export function MonthChart({months}: MonthChartProps): ReactElement {
  const isDense = months.length > MAX_MONTHS_WITH_NAMES;
  return (
    <Panel className="flex-row justify-center">
      {months.map(({startDate, tally}) => {
        const gameCount = getTotalCount(tally);
        const percent = Math.round(getWinRate(tally) * 100);
        return (
          <View
            key={startDate.getTime()}
            accessible
            role="img"
            aria-label={`${format(startDate, 'MMMM yyyy')}: ${gameCount === 0 ? 'no games' : describeTally(tally)}`}
            className="max-w-24 flex-1 items-center gap-1">
            <AppText
              variant="figure"
              color={isSmallSample(tally) ? 'textMuted' : 'text'}
              allowFontScaling={!isDense}
              style={{fontSize: isDense ? 13 : 17}}>
              {gameCount === 0 ? '–' : `${percent}${isDense ? '' : '%'}`}
            </AppText>
            <View className="h-24 w-3/5 justify-end overflow-hidden rounded-md bg-surfaceRaised">
              <View className="bg-primary" style={{height: `${percent}%`}} />
            </View>
            <AppText variant="captionStrong">
              {format(startDate, isDense ? 'MMMMM' : 'MMM')}
            </AppText>
            {!isDense && gameCount > 0 && (
              <AppText variant="small" color="textMuted" className="-mt-1 text-center">
                {formatTally(tally)}
              </AppText>
            )}
          </View>
        );
      })}
    </Panel>
  );
}
