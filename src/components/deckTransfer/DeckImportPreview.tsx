import {type ReactElement, useDeferredValue, useMemo, useState} from 'react';
import {View} from 'react-native';
import type {Catalog} from '../../domain/cards/catalog';
import {formatCount} from '../../domain/common/text';
import type {DeckList, DeckSettings} from '../../domain/decks/deck';
import {getDefaultDeckName, normalizeDeckName} from '../../domain/decks/deckName';
import type {DeckImport, NameSuggestion} from '../../domain/decks/formats/importDeck';
import {findLegend} from '../../domain/decks/resolveDeck';
import {validateDeck} from '../../domain/decks/validation/validateDeck';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ScreenFooter, ScreenScrollView} from '../common/Screen';
import {Section} from '../common/Section';
import {BannedCardNote} from '../decks/BannedCardNote';
import {DeckSections} from '../decks/DeckSections';
import {DeckSettingsDialog} from '../decks/DeckSettingsDialog';
import {ViolationList} from '../decks/ViolationList';
import {DeckBanner} from './DeckBanner';
import {ImportSummary} from './ImportSummary';
import {UnmatchedLines} from './UnmatchedLines';

interface DeckImportPreviewProps {
  deckImport: DeckImport;
  catalog: Catalog;
  /** What the player chose in place of the imported name and format. */
  settings: Partial<DeckSettings>;
  isSaving: boolean;
  onChangeSettings: (settings: Partial<DeckSettings>) => void;
  onFix: (suggestion: NameSuggestion) => void;
  onEditText: () => void;
  onSave: (deckList: DeckList, name: string) => void;
}

export function DeckImportPreview({
  deckImport,
  catalog,
  settings,
  isSaving,
  onChangeSettings,
  onFix,
  onEditText,
  onSave,
}: DeckImportPreviewProps): ReactElement {
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  // The card rows start below the fold, so they render after the validation result.
  const areRowsVisible = useDeferredValue(true, false);
  const {unmatchedLines, title, ignoresSurroundingText} = deckImport;
  const format = settings.format ?? deckImport.deckList.format;
  const deckList = useMemo(() => ({...deckImport.deckList, format}), [deckImport, format]);
  const name = normalizeDeckName(settings.name ?? title ?? '');
  const violations = validateDeck(deckList, catalog);

  return (
    <>
      <ScreenScrollView>
        <DeckBanner
          name={name || getDefaultDeckName(deckList, catalog)}
          legend={findLegend(deckList, catalog)}
          format={format}
          isValid={violations.length === 0}
        />
        <ImportSummary
          deckList={deckList}
          catalog={catalog}
          onOpenSettings={() => setIsSettingsOpen(true)}
        />
        {ignoresSurroundingText && (
          <AppText variant="caption" color="textMuted" className="px-1">
            This deck comes from the first deck code in your text. The rest was not read.
          </AppText>
        )}
        {unmatchedLines.length > 0 && <UnmatchedLines lines={unmatchedLines} onFix={onFix} />}
        {violations.length > 0 && (
          <Section title={formatCount(violations.length, 'problem')}>
            <ViolationList
              violations={violations}
              onUseTournament={() => onChangeSettings({...settings, format: 'tournament'})}
            />
          </Section>
        )}
        <BannedCardNote deckList={deckList} catalog={catalog} />
        {areRowsVisible && <DeckSections deckList={deckList} catalog={catalog} />}
      </ScreenScrollView>
      <ScreenFooter>
        <View className="flex-row gap-2">
          <Button label="Edit text" variant="secondary" onPress={onEditText} />
          <Button
            label={
              unmatchedLines.length > 0
                ? `Save without ${formatCount(unmatchedLines.length, 'line')}`
                : 'Save deck'
            }
            className="flex-1"
            isBusy={isSaving}
            onPress={() => onSave(deckList, name)}
          />
        </View>
      </ScreenFooter>
      {isSettingsOpen && (
        <DeckSettingsDialog
          deck={{...deckList, name}}
          catalog={catalog}
          onSave={onChangeSettings}
          onClose={() => setIsSettingsOpen(false)}
        />
      )}
    </>
  );
}
