import type {ReactElement} from 'react';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {IconName} from '../../theme/icons';
import {Button} from '../common/Button';
import {EmptyScreenState, EmptyState} from '../common/EmptyState';

interface NoGamesStateProps {
  icon: IconName;
  title: string;
  message: string;
}

export function NoGamesState(props: NoGamesStateProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyScreenState {...props}>
      <Button label="Start a game" icon="plus" onPress={() => navigation.navigate('NewGame')} />
    </EmptyScreenState>
  );
}

interface NoFilterResultsProps {
  onClear: () => void;
}

export function NoFilterResults({onClear}: NoFilterResultsProps): ReactElement {
  return (
    <EmptyState icon="filter-off-outline" title="No games match these filters">
      <Button label="Clear filters" variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}

/** For a pushed screen whose last game was deleted or corrected. */
export function NoGamesLeftState(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyScreenState icon="history" title="No games here" message="They were deleted or changed.">
      <Button label="Back" variant="secondary" onPress={() => navigation.goBack()} />
    </EmptyScreenState>
  );
}
