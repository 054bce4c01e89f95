import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {
  formatTally,
  formatWinRate,
  getWinRate,
  isSmallSample,
  type Tally,
} from '../../domain/stats/tally';
import {AppText} from '../common/AppText';
import {ROW_CLASS} from '../common/ListRow';
import {ProgressBar} from '../common/ProgressBar';
import {Touchable} from '../common/Touchable';
import {describeTally} from './statsLabels';

interface TallyFiguresProps {
  tally: Tally;
}

/** The win rate above the record. A small sample is muted. */
export function TallyFigures({tally}: TallyFiguresProps): ReactElement {
  return (
    <View className="min-w-16 items-end">
      <AppText variant="figure" color={isSmallSample(tally) ? 'textMuted' : 'text'}>
        {formatWinRate(tally)}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {formatTally(tally)}
      </AppText>
    </View>
  );
}

interface TallyRowProps {
  title: string;
  tally: Tally;
  leading: ReactNode;
  onPress: () => void;
}

/** A name with its record and win rate. */
export function TallyRow({title, tally, leading, onPress}: TallyRowProps): ReactElement {
  return (
    <Touchable
      aria-label={`${title}: ${describeTally(tally)}`}
      onPress={onPress}
      className={`${ROW_CLASS} py-2.5`}>
      {leading}
      <View className="flex-1 gap-1.5">
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <ProgressBar fraction={getWinRate(tally)} />
      </View>
      <TallyFigures tally={tally} />
    </Touchable>
  );
}
