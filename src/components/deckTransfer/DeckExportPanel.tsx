import {type ReactElement, useState} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {Catalog} from '../../domain/cards/catalog';
import type {Result} from '../../domain/common/result';
import {foldText} from '../../domain/common/text';
import type {Deck} from '../../domain/decks/deck';
import {
  exportDeckCode,
  exportDeckText,
  exportSimulatorLine,
} from '../../domain/decks/formats/exportDeck';
import {findLegend} from '../../domain/decks/resolveDeck';
import {useFileExport} from '../../hooks/useFileExport';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {ListGroup} from '../common/ListGroup';
import {ListRow} from '../common/ListRow';
import {ScreenScrollView} from '../common/Screen';
import {Section} from '../common/Section';
import {SegmentedControl} from '../common/SegmentedControl';
import {SwitchRow} from '../common/SwitchRow';
import {TextSharingFooter} from '../common/TextSharingFooter';
import {DeckBanner} from './DeckBanner';
import {SimulatorPreview, TextPreview} from './ExportPreview';

/** On a shorter screen, the banner would push the preview below the fold. */
const MIN_HEIGHT_WITH_BANNER = 640;

const FORMAT_OPTIONS = [
  {value: 'text', label: 'Text'},
  {value: 'simulator', label: 'Simulator'},
  {value: 'code', label: 'Deck code'},
] as const;

type ExportFormat = (typeof FORMAT_OPTIONS)[number]['value'];

interface DeckExportPanelProps {
  deck: Deck;
  catalog: Catalog;
  initialFormat: ExportFormat;
}

export function DeckExportPanel({
  deck,
  catalog,
  initialFormat,
}: DeckExportPanelProps): ReactElement {
  const exportFile = useFileExport();
  const hasRoomForBanner = useSafeAreaFrame().height >= MIN_HEIGHT_WITH_BANNER;
  const [format, setFormat] = useState(initialFormat);
  const [isForDeckSites, setIsForDeckSites] = useState(false);
  const [groupsCopies, setGroupsCopies] = useState(false);

  function createExport(): Result<string> {
    switch (format) {
      case 'text':
        return {ok: true, value: exportDeckText(deck, catalog, {isForDeckSites})};
      case 'simulator':
        return {ok: true, value: exportSimulatorLine(deck, catalog, {groupsCopies})};
      case 'code':
        return exportDeckCode(deck, catalog);
    }
  }

  function saveFile(text: string): void {
    const baseName = foldText(deck.name).replaceAll(' ', '-') || 'deck';
    void exportFile({name: `${baseName}.txt`, mimeType: 'text/plain', text});
  }

  const result = createExport();
  return (
    <>
      <ScreenScrollView>
        {hasRoomForBanner && (
          <DeckBanner
            name={deck.name}
            legend={findLegend(deck, catalog)}
            format={deck.format}
            isValid={deck.isValid}
          />
        )}
        <SegmentedControl
          label="Export format"
          role="tab"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={setFormat}
        />
        {result.ok ? (
          <>
            <ListGroup>
              {format === 'text' && (
                <SwitchRow
                  icon="web"
                  title="For deck sites"
                  subtitle="Headers that Piltover Archive, Rift Atlas and riftbound.gg read"
                  isOn={isForDeckSites}
                  onChange={setIsForDeckSites}
                />
              )}
              {format === 'simulator' && (
                <SwitchRow
                  icon="layers"
                  title="Group copies"
                  subtitle="One code per card. Leave this off for Tabletop Simulator."
                  isOn={groupsCopies}
                  onChange={setGroupsCopies}
                />
              )}
              {format === 'code' && (
                <ListRow
                  icon="barcode"
                  title="The whole deck in one line"
                  subtitle="Paste it into a deck site, a chat or a friend's Runetally"
                />
              )}
            </ListGroup>
            <Section
              title="Preview"
              action={{label: 'Save as file', onPress: () => saveFile(result.value)}}>
              {format === 'simulator' ? (
                <SimulatorPreview text={result.value} />
              ) : (
                <TextPreview text={result.value} />
              )}
            </Section>
          </>
        ) : (
          <EmptyState isError icon="barcode" title="No code for this deck" message={result.message}>
            <Button label="Export as text" onPress={() => setFormat('text')} />
          </EmptyState>
        )}
      </ScreenScrollView>
      {result.ok && <TextSharingFooter title={deck.name} text={result.value} />}
    </>
  );
}
