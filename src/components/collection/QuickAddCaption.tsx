import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Card} from '../../domain/cards/card';
import {useOwnedCount} from '../../hooks/useOwnedCounts';
import {AppText} from '../common/AppText';

interface QuickAddCaptionProps {
  card: Card;
}

/** The collector number and the owned count, large enough to follow while tapping. */
export function QuickAddCaption({card}: QuickAddCaptionProps): ReactElement {
  const ownedCount = useOwnedCount([card]);
  const isOwned = ownedCount > 0;
  return (
    <View
      accessible
      aria-label={`${card.collectorNo}: ${ownedCount} owned`}
      className={`flex-row items-center justify-between rounded-lg px-2 py-0.5 ${isOwned ? 'bg-primaryContainer' : 'bg-surface'}`}>
      <AppText variant="captionStrong" color={isOwned ? 'primary' : 'textMuted'}>
        {card.collectorNo}
      </AppText>
      <AppText variant="figure" color={isOwned ? 'primary' : 'textMuted'}>
        {ownedCount}
      </AppText>
    </View>
  );
}
