import {memo, type ReactElement, useCallback, useState} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import type {Card} from '../../../domain/cards/card';
import type {Catalog} from '../../../domain/cards/catalog';
import {toggleCard} from '../../../domain/decks/editDeck';
import {fillRunes} from '../../../domain/decks/fillRunes';
import {findLegend} from '../../../domain/decks/resolveDeck';
import {type DeckStep, isSection} from '../../../domain/decks/steps';
import {RUNE_COUNT} from '../../../domain/decks/validation/formatRules';
import type {DraftEditor} from '../../../hooks/useDraftEditor';
import {CardGrid} from '../../cards/CardGrid';
import {CardPreviewDialog} from '../../cards/CardPreviewDialog';
import {CardSearchControls} from '../../cards/CardSearchControls';
import {NoCardsFound} from '../../cards/NoCardsFound';
import {AppText} from '../../common/AppText';
import {Button} from '../../common/Button';
import {Chip} from '../../common/Chip';
import {EmptyState} from '../../common/EmptyState';
import {SwitchRow} from '../../common/SwitchRow';
import {IneligibleCardList} from './IneligibleCardList';
import {CardQtyControl, hasQuantities, TileFooter} from './PickerControls';
import {STEP_LAYOUTS} from './stepLayouts';
import {useStepCards} from './useStepCards';

interface StepPickerProps {
  step: DeckStep;
  editor: DraftEditor;
  catalog: Catalog;
}

/** The card picker of one step. Give it `step` as its key, so that its state resets per step. */
export const StepPicker = memo(function StepPickerView({
  step,
  editor,
  catalog,
}: StepPickerProps): ReactElement {
  const {instruction, chips, minTileWidth} = STEP_LAYOUTS[step];
  const legend = useStore(editor.state, draft =>
    step === 'legend' ? undefined : findLegend(draft, catalog),
  );
  const [showsAllColors, setShowsAllColors] = useState(false);
  const [previewCard, setPreviewCard] = useState<Card | null>(null);
  const poolLegend = showsAllColors ? undefined : legend;
  const {search, cards, isInDeckOnly, setIsInDeckOnly} = useStepCards({
    step,
    editor,
    catalog,
    legend: poolLegend,
  });
  const isCounted = hasQuantities(step);

  const chooseCard = useCallback(
    (card: Card) => editor.updateDraft(draft => toggleCard(draft, {card, step, catalog})),
    [editor, step, catalog],
  );
  const renderFooter = useCallback(
    (card: Card) => (
      <TileFooter
        card={card}
        step={step}
        editor={editor}
        catalog={catalog}
        onPreview={setPreviewCard}
      />
    ),
    [step, editor, catalog],
  );

  const controls = chips && (
    <CardSearchControls
      search={search}
      chips={chips}
      placeholder={
        isCounted && poolLegend ? `Search ${poolLegend.colors.join(' and ')} cards` : undefined
      }
      extraChips={
        isSection(step) && (
          <Chip
            label="In deck"
            isSelected={isInDeckOnly}
            onPress={() => setIsInDeckOnly(!isInDeckOnly)}
          />
        )
      }
    />
  );
  const header = (
    <>
      <IneligibleCardList step={step} editor={editor} catalog={catalog} />
      {instruction && (
        <AppText variant="caption" color="textMuted" className="pb-2.5 pt-1">
          {instruction}
        </AppText>
      )}
      {step === 'rune' && legend && (
        <Button
          label={`Fill ${RUNE_COUNT} runes by deck colors`}
          icon="auto-fix"
          variant="secondary"
          onPress={() => editor.updateDraft(draft => ({entries: fillRunes(draft, catalog)}))}
        />
      )}
      {isCounted && legend && (
        <View className="-mx-3 -mt-1">
          <SwitchRow title="Show all colors" isOn={showsAllColors} onChange={setShowsAllColors} />
        </View>
      )}
    </>
  );
  const emptyState = isInDeckOnly ? (
    <EmptyState icon="cards-outline" title="No cards in the deck match">
      <Button label="Show all cards" variant="secondary" onPress={() => setIsInDeckOnly(false)} />
    </EmptyState>
  ) : (
    <NoCardsFound onClear={search.clearQuery} />
  );

  return (
    <>
      <CardGrid
        cards={cards}
        actionLabel={isCounted ? 'Preview' : 'Choose'}
        onPressCard={isCounted ? setPreviewCard : chooseCard}
        renderFooter={renderFooter}
        controls={controls}
        header={header}
        emptyState={emptyState}
        scrollKey={cards}
        minTileWidth={minTileWidth}
      />
      {previewCard && (
        <CardPreviewDialog card={previewCard} onClose={() => setPreviewCard(null)}>
          <CardQtyControl card={previewCard} step={step} editor={editor} catalog={catalog} />
        </CardPreviewDialog>
      )}
    </>
  );
});
