import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatCount} from '../../domain/common/text';
import type {QuickAdd} from '../../hooks/useQuickAdd';
import {AppText} from '../common/AppText';
import {Avatar} from '../common/Avatar';
import {Button} from '../common/Button';
import {ScreenFooter} from '../common/Screen';

interface QuickAddFooterProps {
  quickAdd: QuickAdd;
  /** Shown until the first card is added. */
  hint: string;
}

export function QuickAddFooter({quickAdd, hint}: QuickAddFooterProps): ReactElement {
  const {addedCards, undoLastCard} = quickAdd;
  const lastCard = addedCards.at(-1);
  return (
    <ScreenFooter>
      <View className="flex-row items-center gap-3">
        {lastCard && <Avatar card={lastCard} name={lastCard.name} />}
        <View className="flex-1">
          <AppText variant="figure">{formatCount(addedCards.length, 'card')} added</AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {lastCard ? `${lastCard.collectorNo} · ${lastCard.name}` : hint}
          </AppText>
        </View>
        <Button
          isCompact
          label="Undo"
          icon="undo"
          variant="secondary"
          isDisabled={!lastCard}
          onPress={undoLastCard}
        />
      </View>
    </ScreenFooter>
  );
}
