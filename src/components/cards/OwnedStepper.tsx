import type {ReactElement} from 'react';
import {useStores} from '../../context/AppContext';
import type {Card} from '../../domain/cards/card';
import {MAX_OWNED_COUNT} from '../../domain/collection/owned';
import {useHaptics} from '../../hooks/useHaptics';
import {useOwnedCount} from '../../hooks/useOwnedCounts';
import {Stepper} from '../common/Stepper';

interface OwnedStepperProps {
  card: Card;
  label: string;
}

export function OwnedStepper({card, label}: OwnedStepperProps): ReactElement {
  const {adjustOwnedCount} = useStores().collection;
  const triggerHaptic = useHaptics();
  const ownedCount = useOwnedCount([card]);
  return (
    <Stepper
      label={label}
      value={ownedCount}
      min={0}
      max={MAX_OWNED_COUNT}
      isHighlighted={ownedCount > 0}
      onChange={count => {
        triggerHaptic('tap');
        void adjustOwnedCount(card.id, count - ownedCount);
      }}
    />
  );
}
