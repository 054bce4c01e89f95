import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {CatalogGate} from '../../components/cardData/CatalogGate';
import {CardGrid} from '../../components/cards/CardGrid';
import {NumberEntry} from '../../components/collection/NumberEntry';
import {QuickAddCaption} from '../../components/collection/QuickAddCaption';
import {QuickAddFooter} from '../../components/collection/QuickAddFooter';
import {SetAvatar} from '../../components/collection/SetAvatar';
import {Chip} from '../../components/common/Chip';
import {OptionSheet} from '../../components/common/OptionSheet';
import {Screen} from '../../components/common/Screen';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {SegmentedControl} from '../../components/common/SegmentedControl';
import type {Card} from '../../domain/cards/card';
import type {CardSet} from '../../domain/cards/catalog';
import {useQuickAdd} from '../../hooks/useQuickAdd';
import type {RootScreenProps} from '../../navigation/routes';

const MODE_OPTIONS = [
  {value: 'grid', label: 'Grid'},
  {value: 'numbers', label: 'Numbers'},
] as const;
const HINTS = {grid: 'Tap a card once for each copy', numbers: 'Each card is saved as you go'};

function renderCaption(card: Card): ReactElement {
  return <QuickAddCaption card={card} />;
}

interface QuickAddContentProps {
  sets: CardSet[];
  initialSetCode: string | undefined;
}

function QuickAddContent({sets, initialSetCode}: QuickAddContentProps): ReactElement {
  const quickAdd = useQuickAdd();
  const [mode, setMode] = useState<keyof typeof HINTS>('grid');
  const [setCode, setSetCode] = useState(initialSetCode);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Freshly opened boosters are most often from the newest set.
  const set = sets.find(({code}) => code === setCode) ?? sets[sets.length - 1];

  const controls = (
    <View className="flex-row flex-wrap items-center gap-x-2 pb-1.5">
      <Chip
        hasMenu
        isSelected
        label={set.name}
        accessibilityLabel={`Set: ${set.name}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <View className="grow">
        <SegmentedControl
          label="Entry method"
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
        />
      </View>
    </View>
  );

  return (
    <>
      {mode === 'grid' ? (
        <CardGrid
          cards={set.cards}
          scrollKey={set}
          actionLabel="Add"
          onPressCard={quickAdd.addCard}
          renderFooter={renderCaption}
          controls={controls}
        />
      ) : (
        <NumberEntry key={set.code} set={set} quickAdd={quickAdd} controls={controls} />
      )}
      <QuickAddFooter quickAdd={quickAdd} hint={HINTS[mode]} />
      {isSheetOpen && (
        <OptionSheet
          title="Set"
          options={sets.map(option => ({
            value: option.code,
            label: option.name,
            leading: <SetAvatar set={option} size={36} />,
          }))}
          value={set.code}
          onChange={setSetCode}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function QuickAddScreen({route}: RootScreenProps<'QuickAdd'>): ReactElement {
  return (
    <Screen edges={['top']}>
      <ScreenHeader title="Quick add" leaveIcon="close" />
      <CatalogGate>
        {({sets}) => <QuickAddContent sets={sets} initialSetCode={route.params?.setCode} />}
      </CatalogGate>
    </Screen>
  );
}
