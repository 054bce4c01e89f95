import type {ReactElement} from 'react';
import {Screen} from '../../components/common/Screen';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {DeckExportPanel} from '../../components/deckTransfer/DeckExportPanel';
import {DeckGate} from '../../components/decks/DeckGate';
import type {RootScreenProps} from '../../navigation/routes';

const TITLE = 'Export deck';

export function DeckExportScreen({route}: RootScreenProps<'DeckExport'>): ReactElement {
  return (
    <DeckGate deckId={route.params.deckId} title={TITLE}>
      {(deck, catalog) => (
        <Screen edges={['top']}>
          <ScreenHeader title={TITLE} />
          <DeckExportPanel deck={deck} catalog={catalog} initialFormat={route.params.format} />
        </Screen>
      )}
    </DeckGate>
  );
}
