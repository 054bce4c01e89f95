import type {ReactElement} from 'react';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';

interface NoCardsFoundProps {
  onClear: () => void;
}

export function NoCardsFound({onClear}: NoCardsFoundProps): ReactElement {
  return (
    <EmptyState
      icon="magnify-close"
      title="No cards match"
      message="Check the spelling, or search without filters.">
      <Button label="Clear search and filters" variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}
