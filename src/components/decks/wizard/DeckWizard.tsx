import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {useStores} from '../../../context/AppContext';
import type {Catalog} from '../../../domain/cards/catalog';
import type {Deck, DeckSettings} from '../../../domain/decks/deck';
import {getDraftName} from '../../../domain/decks/deckName';
import type {DeckStep} from '../../../domain/decks/steps';
import {useContentFrame} from '../../../hooks/useContentFrame';
import {useDraftEditor} from '../../../hooks/useDraftEditor';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {Screen, ScreenFooter} from '../../common/Screen';
import {ScreenHeader} from '../../common/ScreenHeader';
import {DeckSettingsDialog} from '../DeckSettingsDialog';
import {StepBar} from './StepBar';
import {StepButtons} from './StepButtons';
import {StepCounter} from './StepCounter';
import {StepPicker} from './StepPicker';
import {ValidationPanel} from './ValidationPanel';
import {selectDraftAnalysis} from './draftSelectors';
import {STEP_LAYOUTS} from './stepLayouts';
import {useWizardExit} from './useWizardExit';

/** From this width, the header and the footer each take one row, not two. */
const MIN_SINGLE_ROW_WIDTH = 600;

interface DeckWizardProps {
  /** The id of a saved deck or a stored draft. Absent for a new deck. */
  deckId: string | undefined;
  savedDeck: Deck | null;
  /** Defaults to the first step that has a violation. */
  initialStep: DeckStep | undefined;
  catalog: Catalog;
}

/** Selects only the draft's name, so that a change of cards does not render the whole screen. */
export function DeckWizard({
  deckId,
  savedDeck,
  initialStep,
  catalog,
}: DeckWizardProps): ReactElement {
  const {settings} = useStores();
  const editor = useDraftEditor(deckId, savedDeck, catalog);
  const getDraft = editor.state.getState;
  const draftName = useStore(editor.state, draft => getDraftName(draft, catalog));
  const [step, setStep] = useState(
    () => initialStep ?? selectDraftAnalysis(getDraft(), catalog).violations.at(0)?.step ?? 'main',
  );
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const {finishDeck, exitDialog} = useWizardExit(editor, savedDeck !== null);
  const isSingleRow = useContentFrame().width >= MIN_SINGLE_ROW_WIDTH;
  const isKeyboardVisible = useIsKeyboardVisible();
  const rowClass = isSingleRow ? 'flex-row items-center' : '';
  const openSettings = (): void => setIsSettingsOpen(true);

  function changeSettings(changes: Partial<DeckSettings>): void {
    if (changes.format && changes.format !== getDraft().format) {
      void settings.updateSettings({lastDeckFormat: changes.format});
    }
    editor.updateDraft(() => changes);
  }

  return (
    <Screen edges={['top']}>
      <View className={rowClass}>
        <View className={isSingleRow ? 'flex-[4]' : ''}>
          <ScreenHeader
            title={STEP_LAYOUTS[step].title}
            subtitle={draftName}
            editAction={{label: 'Name and format', onPress: openSettings}}
            leaveIcon="close"
            trailing={<StepCounter step={step} editor={editor} catalog={catalog} />}
          />
        </View>
        <View className={isSingleRow ? 'flex-[5] pt-2' : ''}>
          <StepBar currentStep={step} editor={editor} catalog={catalog} onOpenStep={setStep} />
        </View>
      </View>
      <StepPicker key={step} step={step} editor={editor} catalog={catalog} />
      {/* Above the keyboard, the footer would leave no room for search results. */}
      {!isKeyboardVisible && (
        <ScreenFooter>
          <View className={isSingleRow ? `${rowClass} gap-4` : '-mt-2 gap-1'}>
            <View className={isSingleRow ? 'flex-1' : ''}>
              <ValidationPanel
                editor={editor}
                catalog={catalog}
                currentStep={step}
                onOpenStep={setStep}
                onUseTournament={() => changeSettings({format: 'tournament'})}
                onOpenSettings={openSettings}
              />
            </View>
            <View className={isSingleRow ? 'min-w-72' : ''}>
              <StepButtons
                step={step}
                isSavedDeck={savedDeck !== null}
                onOpenStep={setStep}
                onFinish={finishDeck}
              />
            </View>
          </View>
        </ScreenFooter>
      )}
      {isSettingsOpen && (
        <DeckSettingsDialog
          deck={getDraft()}
          catalog={catalog}
          onSave={changeSettings}
          onClose={() => setIsSettingsOpen(false)}
        />
      )}
      {exitDialog}
    </Screen>
  );
}
