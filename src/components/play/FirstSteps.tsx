import type {ReactElement} from 'react';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ListGroup} from '../common/ListGroup';
import {ListRow} from '../common/ListRow';
import {Section} from '../common/Section';
import {LogGameRow} from './LogGameRow';

interface FirstStepsProps {
  onOpenTools: () => void;
}

/** Replaces the recent games while history is empty. */
export function FirstSteps({onOpenTools}: FirstStepsProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Section title="Get started">
      <ListGroup>
        <ListRow
          icon="dice-multiple"
          title="Roll dice or flip a coin"
          subtitle="Settle who goes first"
          onPress={onOpenTools}
        />
        <ListRow
          icon="cards"
          title="Browse the cards"
          subtitle="Mark the ones you own"
          onPress={() => navigation.navigate('Tabs', {screen: 'Cards'})}
        />
        <ListRow
          icon="layers-triple"
          title="Put a deck together"
          subtitle="Step by step, or from a list"
          onPress={() => navigation.navigate('Tabs', {screen: 'Decks'})}
        />
        <LogGameRow />
      </ListGroup>
    </Section>
  );
}
