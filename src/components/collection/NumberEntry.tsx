import {type ReactElement, type ReactNode, useState} from 'react';
import {AccessibilityInfo, ScrollView, View} from 'react-native';
import type {CardSet} from '../../domain/cards/catalog';
import {getNumberIndex} from '../../domain/cards/collectorNo';
import {findPrintingsByNumber, isNumberComplete} from '../../domain/collection/numberEntry';
import {useContentFrame} from '../../hooks/useContentFrame';
import {useHaptics} from '../../hooks/useHaptics';
import type {QuickAdd} from '../../hooks/useQuickAdd';
import {Chip} from '../common/Chip';
import {CONTENT_COLUMN_STYLE} from '../common/Screen';
import {NumberDisplay} from './NumberDisplay';
import {NumberPad} from './NumberPad';

const MIN_IMAGE_HEIGHT = 108;
const MAX_IMAGE_HEIGHT = 420;
const MAX_IMAGE_HEIGHT_PER_WIDTH = 0.64;
// The header, controls and footer; in portrait also the pad.
const RESERVED_HEIGHT = {portrait: 520, landscape: 230};

function describeUnknownNumber(set: CardSet, digits: string): string {
  return `${set.name} has no card ${digits}.`;
}

interface NumberEntryProps {
  set: CardSet;
  quickAdd: QuickAdd;
  controls: ReactNode;
}

/** Adds a card as soon as the typed digits can mean no other, or else on "Add". */
export function NumberEntry({set, quickAdd, controls}: NumberEntryProps): ReactElement {
  const {width, height, isLandscape} = useContentFrame();
  const triggerHaptic = useHaptics();
  const numberIndex = getNumberIndex(set);
  const [digits, setDigits] = useState('');
  const [unknownDigits, setUnknownDigits] = useState<string | null>(null);
  const freeHeight = height - RESERVED_HEIGHT[isLandscape ? 'landscape' : 'portrait'];
  const imageHeight = Math.max(
    MIN_IMAGE_HEIGHT,
    Math.min(freeHeight, width * MAX_IMAGE_HEIGHT_PER_WIDTH, MAX_IMAGE_HEIGHT),
  );

  function submitNumber(number: string): void {
    const card = findPrintingsByNumber(numberIndex, number).at(0);
    setDigits('');
    setUnknownDigits(card ? null : number);
    if (card) {
      quickAdd.addCard(card);
    } else {
      triggerHaptic('alarm');
      AccessibilityInfo.announceForAccessibility(describeUnknownNumber(set, number));
    }
  }

  function enterDigit(digit: string): void {
    if (isNumberComplete(numberIndex, digits + digit)) {
      submitNumber(digits + digit);
    } else {
      setDigits(digits + digit);
      setUnknownDigits(null);
    }
  }

  function renderDisplay(): ReactElement {
    const display = {imageHeight, card: undefined};
    const lastCard = quickAdd.addedCards.at(-1);
    if (digits !== '') {
      const card = findPrintingsByNumber(numberIndex, digits).at(0);
      const message = card ? `${card.name}. Tap Add, or keep typing.` : 'Keep typing.';
      return <NumberDisplay {...display} card={card} number={`${digits}_`} message={message} />;
    }
    if (unknownDigits !== null) {
      const message = describeUnknownNumber(set, unknownDigits);
      return <NumberDisplay {...display} isError number={unknownDigits} message={message} />;
    }
    if (lastCard?.setCode !== set.code) {
      const message = 'Type the number in the bottom left corner of a card.';
      return <NumberDisplay {...display} number="_" message={message} />;
    }
    const printings = [...numberIndex.values()].find(cards => cards.includes(lastCard)) ?? [];
    return (
      <NumberDisplay
        {...display}
        card={lastCard}
        number={lastCard.collectorNo}
        message={`Added ${lastCard.name}`}>
        {printings.length > 1 && (
          <View className="flex-row flex-wrap gap-x-2">
            {printings.map(printing => (
              <Chip
                key={printing.id}
                label={printing.collectorNo}
                accessibilityLabel={`Printing ${printing.collectorNo}`}
                isSelected={printing === lastCard}
                onPress={() => quickAdd.replaceLastCard(printing)}
              />
            ))}
          </View>
        )}
      </NumberDisplay>
    );
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        CONTENT_COLUMN_STYLE,
        {flexGrow: 1, flexDirection: isLandscape ? 'row' : 'column', gap: 12, paddingBottom: 12},
      ]}>
      <View className={`gap-1.5 ${isLandscape ? 'flex-[1.3]' : ''}`}>
        {controls}
        {renderDisplay()}
      </View>
      <NumberPad
        hasDigits={digits !== ''}
        onDigit={enterDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
        onSubmit={() => submitNumber(digits)}
      />
    </ScrollView>
  );
}
