import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import type {ResolvedDeck} from '../../../domain/decks/resolveDeck';
import {DECK_STEPS, type DeckStep, STEP_LABELS} from '../../../domain/decks/steps';
import type {DeckViolation} from '../../../domain/decks/validation/validateDeck';
import {AppText} from '../../common/AppText';
import {Touchable} from '../../common/Touchable';

const STATUSES = {
  empty: {barClass: 'bg-border', hint: 'No cards yet'},
  invalid: {barClass: 'bg-error', hint: 'Has errors'},
  valid: {barClass: 'bg-success', hint: 'Complete'},
};

interface StepBarProps {
  currentStep: DeckStep;
  deck: ResolvedDeck;
  violations: readonly DeckViolation[];
  onOpenStep: (step: DeckStep) => void;
}

export function StepBar({currentStep, deck, violations, onOpenStep}: StepBarProps): ReactElement {
  function getStatus(step: DeckStep): keyof typeof STATUSES {
    if (deck[step].length === 0) {
      return 'empty';
    }
    return violations.some(violation => violation.step === step) ? 'invalid' : 'valid';
  }

  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{flexGrow: 0, flexShrink: 0}}
      contentContainerStyle={{flexGrow: 1, paddingHorizontal: 14}}>
      {DECK_STEPS.map(step => {
        const isCurrent = step === currentStep;
        const {barClass, hint} = STATUSES[getStatus(step)];
        return (
          <Touchable
            key={step}
            role="tab"
            aria-label={STEP_LABELS[step]}
            aria-selected={isCurrent}
            accessibilityHint={hint}
            onPress={() => onOpenStep(step)}
            className="min-h-11 min-w-11 grow justify-center gap-1.5 px-0.5 pb-1">
            <View className={`h-1 rounded-full ${isCurrent ? 'bg-primary' : barClass}`} />
            <AppText
              variant="small"
              color={isCurrent ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.2}>
              {STEP_LABELS[step]}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
