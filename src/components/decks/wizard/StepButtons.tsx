import type {ReactElement} from 'react';
import {View} from 'react-native';
import {DECK_STEPS, type DeckStep} from '../../../domain/decks/steps';
import {Button} from '../../common/Button';

interface StepButtonsProps {
  step: DeckStep;
  /** Offers Finish at every step, not only after the required ones. */
  isSavedDeck: boolean;
  onOpenStep: (step: DeckStep) => void;
  onFinish: () => void;
}

export function StepButtons({
  step,
  isSavedDeck,
  onOpenStep,
  onFinish,
}: StepButtonsProps): ReactElement {
  const stepIndex = DECK_STEPS.indexOf(step);
  const previousStep: DeckStep | undefined = DECK_STEPS[stepIndex - 1];
  const nextStep: DeckStep | undefined = DECK_STEPS[stepIndex + 1];
  const canFinish = isSavedDeck || step === 'battlefield' || step === 'side';
  return (
    <View className="flex-row gap-2">
      {previousStep && (
        <Button label="Back" variant="secondary" onPress={() => onOpenStep(previousStep)} />
      )}
      {nextStep && (
        <Button
          label={nextStep === 'side' ? 'Side deck' : 'Next'}
          variant={canFinish ? 'secondary' : 'primary'}
          onPress={() => onOpenStep(nextStep)}
          className="grow"
        />
      )}
      {canFinish && <Button label="Finish" onPress={onFinish} className="grow" />}
    </View>
  );
}
