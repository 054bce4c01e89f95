import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Card} from '../../domain/cards/card';
import {useOwnedCount} from '../../hooks/useOwnedCounts';
import {AppText} from '../common/AppText';

interface CardCaptionProps {
  label: string;
  /** The printings whose owned copies the caption adds up. */
  printings: readonly Card[];
}

/** The line under a tile. It reads its own count, so that a change renders no other tile. */
export function CardCaption({label, printings}: CardCaptionProps): ReactElement {
  const ownedCount = useOwnedCount(printings);
  return (
    <View className="flex-row items-center gap-1">
      <AppText aria-hidden variant="small" numberOfLines={1} className="flex-1">
        {label}
      </AppText>
      {ownedCount > 0 && (
        <AppText
          aria-label={`${ownedCount} owned`}
          variant="captionStrong"
          color="primary"
          style={{fontSize: 12}}>
          ×{ownedCount}
        </AppText>
      )}
    </View>
  );
}
