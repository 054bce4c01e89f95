import {type ReactElement, useState} from 'react';
import {useStore} from 'zustand';
import type {Catalog} from '../../../domain/cards/catalog';
import type {DeckStep} from '../../../domain/decks/steps';
import {FORMAT_RULES} from '../../../domain/decks/validation/formatRules';
import type {DraftEditor} from '../../../hooks/useDraftEditor';
import {AppText} from '../../common/AppText';
import {Button} from '../../common/Button';
import {Icon} from '../../common/Icon';
import {Sheet} from '../../common/Sheet';
import {Touchable} from '../../common/Touchable';
import {BannedCardNote} from '../BannedCardNote';
import {ViolationList} from '../ViolationList';
import {selectDraftAnalysis} from './draftSelectors';

interface ValidationPanelProps {
  editor: DraftEditor;
  catalog: Catalog;
  currentStep: DeckStep;
  onOpenStep: (step: DeckStep) => void;
  onUseTournament: () => void;
  onOpenSettings: () => void;
}

/** One line with the violation that matters most at this step. A tap lists them all. */
export function ValidationPanel({
  editor,
  catalog,
  currentStep,
  onOpenStep,
  onUseTournament,
  onOpenSettings,
}: ValidationPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const draft = useStore(editor.state);
  const {violations} = selectDraftAnalysis(draft, catalog);
  const violation = violations.find(({step}) => step === currentStep) ?? violations.at(0);
  const formatLabel = FORMAT_RULES[draft.format].label;
  const message = violation?.message ?? `Deck is valid in ${formatLabel}`;

  return (
    <>
      <Touchable
        aria-label={`Deck check: ${message}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-2.5">
        <Icon
          name={violation ? 'alert-circle' : 'check-circle'}
          color={violation ? 'error' : 'success'}
        />
        <AppText variant="label" numberOfLines={2} className="flex-1">
          {message}
        </AppText>
        {violations.length > 1 && (
          <AppText variant="caption" color="textMuted">
            {violations.length - 1} more
          </AppText>
        )}
        <Icon name="chevron-up" color="textMuted" />
      </Touchable>
      {isOpen && (
        <Sheet
          title={`${violation ? 'Invalid' : 'Valid'} in ${formatLabel}`}
          onClose={() => setIsOpen(false)}>
          {violation ? (
            <ViolationList
              violations={violations}
              onOpenStep={step => {
                setIsOpen(false);
                onOpenStep(step);
              }}
              onUseTournament={onUseTournament}
            />
          ) : (
            <AppText color="textMuted">This deck follows every deck-building rule.</AppText>
          )}
          <BannedCardNote deckList={draft} catalog={catalog} />
          <Button
            label="Change format"
            variant="text"
            onPress={() => {
              setIsOpen(false);
              onOpenSettings();
            }}
          />
        </Sheet>
      )}
    </>
  );
}
