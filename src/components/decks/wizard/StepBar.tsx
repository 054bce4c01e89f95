import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useStore} from 'zustand';
import type {Catalog} from '../../../domain/cards/catalog';
import type {DeckDraft} from '../../../domain/decks/deck';
import {DECK_STEPS, type DeckStep, STEP_LABELS} from '../../../domain/decks/steps';
import type {DraftEditor} from '../../../hooks/useDraftEditor';
import {AppText} from '../../common/AppText';
import {Touchable} from '../../common/Touchable';
import {selectDraftAnalysis} from './draftSelectors';

const STATUSES = {
  empty: {barClass: 'bg-border', hint: 'No cards yet'},
  invalid: {barClass: 'bg-error', hint: 'Has errors'},
  valid: {barClass: 'bg-success', hint: 'Complete'},
};

function getStepStatus(draft: DeckDraft, step: DeckStep, catalog: Catalog): keyof typeof STATUSES {
  const {deck, violations} = selectDraftAnalysis(draft, catalog);
  if (deck[step].length === 0) {
    return 'empty';
  }
  return violations.some(violation => violation.step === step) ? 'invalid' : 'valid';
}

interface StepBarProps {
  currentStep: DeckStep;
  editor: DraftEditor;
  catalog: Catalog;
  onOpenStep: (step: DeckStep) => void;
}

interface StepTabProps extends StepBarProps {
  step: DeckStep;
}

function StepTab({step, currentStep, editor, catalog, onOpenStep}: StepTabProps): ReactElement {
  const status = useStore(editor.state, draft => getStepStatus(draft, step, catalog));
  const {barClass, hint} = STATUSES[status];
  const isCurrent = step === currentStep;
  return (
    <Touchable
      role="tab"
      aria-label={STEP_LABELS[step]}
      aria-selected={isCurrent}
      accessibilityHint={hint}
      onPress={() => onOpenStep(step)}
      className="min-h-11 min-w-11 grow justify-center gap-1.5 px-0.5 pb-1">
      <View className={`h-1 rounded-full ${isCurrent ? 'bg-primary' : barClass}`} />
      <AppText variant="small" color={isCurrent ? 'text' : 'textMuted'} maxFontSizeMultiplier={1.2}>
        {STEP_LABELS[step]}
      </AppText>
    </Touchable>
  );
}

export function StepBar(props: StepBarProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{flexGrow: 0, flexShrink: 0}}
      contentContainerStyle={{flexGrow: 1, paddingHorizontal: 14}}>
      {DECK_STEPS.map(step => (
        <StepTab key={step} step={step} {...props} />
      ))}
    </ScrollView>
  );
}
