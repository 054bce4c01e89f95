import type {ReactElement} from 'react';
import {CatalogGate} from '../../components/cardData/CatalogGate';
import {Screen} from '../../components/common/Screen';
import {TabHeader} from '../../components/common/ScreenHeader';
import {DeckLibrary} from '../../components/decks/DeckLibrary';

export function DecksScreen(): ReactElement {
  return (
    <Screen edges={['top']}>
      <TabHeader title="Decks" />
      <CatalogGate>{catalog => <DeckLibrary catalog={catalog} />}</CatalogGate>
    </Screen>
  );
}
