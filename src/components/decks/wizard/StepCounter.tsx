import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {Catalog} from '../../../domain/cards/catalog';
import {countStepCopies} from '../../../domain/decks/resolveDeck';
import type {DeckStep} from '../../../domain/decks/steps';
import {getStepCapacity} from '../../../domain/decks/validation/formatRules';
import type {DraftEditor} from '../../../hooks/useDraftEditor';
import {AppText} from '../../common/AppText';
import {selectDraftAnalysis} from './draftSelectors';

interface StepCounterProps {
  step: DeckStep;
  editor: DraftEditor;
  catalog: Catalog;
}

export function StepCounter({step, editor, catalog}: StepCounterProps): ReactElement {
  const count = useStore(editor.state, draft =>
    countStepCopies(selectDraftAnalysis(draft, catalog).deck, step),
  );
  const capacity = useStore(editor.state, ({format}) => getStepCapacity(step, format));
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
