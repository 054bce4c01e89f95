import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {formatPercent} from '../../domain/common/text';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {ProgressBar} from '../common/ProgressBar';
import {Touchable} from '../common/Touchable';

interface CompletionRowProps {
  title: string;
  leading: ReactNode;
  count: number;
  totalCount: number;
  tint?: string;
  onPress: () => void;
}

export function CompletionRow({
  title,
  leading,
  count,
  totalCount,
  tint,
  onPress,
}: CompletionRowProps): ReactElement {
  const percent = formatPercent(count, totalCount);
  return (
    <Touchable
      aria-label={`${title}: ${percent}, ${count} of ${totalCount}`}
      onPress={onPress}
      className="flex-row items-center gap-3 py-2.5 pl-3 pr-1.5">
      {leading}
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {count}/{totalCount}
            </AppText>
          </View>
          <AppText variant="figure" color={count === totalCount ? 'success' : 'text'}>
            {percent}
          </AppText>
        </View>
        <ProgressBar fraction={count / totalCount} tint={tint} />
      </View>
      <View className="-ml-2">
        <Icon name="chevron-right" color="textMuted" />
      </View>
    </Touchable>
  );
}
