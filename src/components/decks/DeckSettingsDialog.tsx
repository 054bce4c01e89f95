import {type ReactElement, useState} from 'react';
import type {Catalog} from '../../domain/cards/catalog';
import {DECK_FORMATS, type DeckList, type DeckSettings} from '../../domain/decks/deck';
import {getDefaultDeckName, normalizeDeckName} from '../../domain/decks/deckName';
import {FORMAT_RULES} from '../../domain/decks/validation/formatRules';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Dialog} from '../common/Dialog';
import {SegmentedControl} from '../common/SegmentedControl';
import {DeckNameField} from './DeckNameField';

const FORMAT_OPTIONS = DECK_FORMATS.map(value => ({value, label: FORMAT_RULES[value].label}));

interface DeckSettingsDialogProps {
  deck: DeckList & DeckSettings;
  catalog: Catalog;
  onSave: (settings: DeckSettings) => void;
  onClose: () => void;
}

function DeckSettingsForm({deck, catalog, onSave, onClose}: DeckSettingsDialogProps): ReactElement {
  const [name, setName] = useState(deck.name);
  const [format, setFormat] = useState(deck.format);
  const {sideDeckSizeLabel, allowsBannedCards} = FORMAT_RULES[format];

  function saveSettings(): void {
    onClose();
    onSave({name: normalizeDeckName(name), format});
  }

  return (
    <>
      <DeckNameField
        name={name}
        defaultName={getDefaultDeckName(deck, catalog)}
        onChange={setName}
        onSubmit={saveSettings}
      />
      <SegmentedControl
        label="Format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
      />
      <AppText variant="caption" color="textMuted" className="pb-2 text-center">
        Side deck of {sideDeckSizeLabel} cards.{' '}
        {allowsBannedCards ? 'Bans do not apply.' : 'Bans apply.'}
      </AppText>
      <Button label="Save" onPress={saveSettings} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </>
  );
}

export function DeckSettingsDialog(props: DeckSettingsDialogProps): ReactElement {
  return (
    <Dialog title="Name and format" closesOnBackdrop={false} onClose={props.onClose}>
      <DeckSettingsForm {...props} />
    </Dialog>
  );
}
