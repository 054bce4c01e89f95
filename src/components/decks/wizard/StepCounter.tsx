import type {ReactElement} from 'react';
import type {DeckFormat} from '../../../domain/decks/deck';
import {countStepCopies, type ResolvedDeck} from '../../../domain/decks/resolveDeck';
import type {DeckStep} from '../../../domain/decks/steps';
import {getStepCapacity} from '../../../domain/decks/validation/formatRules';
import {AppText} from '../../common/AppText';

interface StepCounterProps {
  step: DeckStep;
  deck: ResolvedDeck;
  format: DeckFormat;
}

export function StepCounter({step, deck, format}: StepCounterProps): ReactElement {
  const count = countStepCopies(deck, step);
  const capacity = getStepCapacity(step, format);
  const fullColor = count > capacity ? 'error' : 'success';
  return (
    <AppText
      variant="figure"
      color={count < capacity ? 'text' : fullColor}
      aria-live="polite"
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
      className="pr-2.5"
      style={{fontSize: 24}}>
      {count}
      <AppText
        variant="figure"
        color="textMuted"
        maxFontSizeMultiplier={1.15}
        style={{fontSize: 24}}>
        /{capacity}
      </AppText>
    </AppText>
  );
}
