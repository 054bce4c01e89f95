import {type ReactElement, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {parseCardName} from '../../domain/cards/card';
import {truncateText} from '../../domain/common/text';
import {MAX_PLAYER_NAME_LENGTH} from '../../domain/games/game';
import {applyDeckChoice} from '../../domain/games/legendChoices';
import {
  applyLegendChoice,
  getDefaultPlayerName,
  normalizePlayerName,
  type PlayerSetup,
} from '../../domain/games/setup';
import {useCatalog} from '../../hooks/useCatalog';
import {useLegendCard} from '../../hooks/useLegendCard';
import {useStoredRecords} from '../../hooks/useStoredRecords';
import {FIXED_COLORS} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {ArtBackdrop} from '../common/ArtBackdrop';
import {Chip} from '../common/Chip';
import {Icon} from '../common/Icon';
import {LegendAvatar} from '../common/LegendAvatar';
import {TextField} from '../common/TextField';
import {Touchable} from '../common/Touchable';
import {DeckPickerSheet} from './DeckPickerSheet';
import {LegendPickerSheet} from './LegendPickerSheet';

interface PickerButtonProps {
  label: string;
  value: string | null;
  /** `value` as shown, or the placeholder. */
  text: string;
  className: string;
  onPress: () => void;
}

function PickerButton({label, value, text, className, onPress}: PickerButtonProps): ReactElement {
  const color = value === null ? 'primary' : 'text';
  return (
    <Touchable
      aria-label={value === null ? label : `${label}: ${value}`}
      onPress={onPress}
      className={`min-h-11 min-w-16 flex-row items-center gap-0.5 pl-1 ${className}`}>
      <AppText variant="label" color={color} numberOfLines={1} className="shrink">
        {text}
      </AppText>
      <Icon name="chevron-down" size={18} color={color} />
    </Touchable>
  );
}

interface PlayerSetupFieldsProps {
  seat: number;
  player: PlayerSetup;
  /** Recent players, offered as chips. */
  suggestions: readonly PlayerSetup[];
  onChange: (player: PlayerSetup) => void;
  onNameFocus: () => void;
}

/** One player's name, Legend and deck. */
export function PlayerSetupFields({
  seat,
  player,
  suggestions,
  onChange,
  onNameFocus,
}: PlayerSetupFieldsProps): ReactElement {
  const [openPicker, setOpenPicker] = useState<'legend' | 'deck' | null>(null);
  const catalog = useCatalog();
  const decks = useStoredRecords('decks') ?? [];
  const legend = useLegendCard(player);
  const deckName = decks.find(({id}) => id === player.deckId)?.name ?? null;
  const legendText = player.legendName ?? 'Legend';
  const seatName = getDefaultPlayerName(seat);
  const playerName = normalizePlayerName(player.name, seat);
  const closePicker = (): void => setOpenPicker(null);

  return (
    <View className="grow overflow-hidden rounded-xl bg-surface">
      <View className="flex-row gap-3 px-3 pb-1 pt-3">
        <Touchable
          aria-hidden
          focusable={false}
          onPress={() => setOpenPicker('legend')}
          className="mb-2 h-[84px] w-[72px] items-center justify-center overflow-hidden rounded-xl">
          <ArtBackdrop card={legend} seat={seat} />
          {!legend && <Icon name="plus" size={28} tint={FIXED_COLORS.white} />}
        </Touchable>
        <View className="flex-1">
          <TextField
            label={`${seatName} name`}
            isLabelHidden
            placeholder={seatName}
            value={player.name}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            onFocus={onNameFocus}
            onChangeText={name =>
              onChange({...player, name: truncateText(name, MAX_PLAYER_NAME_LENGTH)})
            }
          />
          <View className="flex-row justify-between gap-2">
            <PickerButton
              label={`${seatName} Legend`}
              value={player.legendName}
              text={deckName === null ? legendText : parseCardName(legendText).shortName}
              className={deckName === null ? 'shrink' : 'max-w-[55%]'}
              onPress={() => setOpenPicker('legend')}
            />
            {decks.length > 0 && (
              <PickerButton
                label={`${seatName} deck`}
                value={deckName}
                text={deckName ?? 'Deck'}
                className={deckName === null ? '' : 'shrink'}
                onPress={() => setOpenPicker('deck')}
              />
            )}
          </View>
        </View>
      </View>
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{gap: 8, paddingHorizontal: 12, paddingBottom: 8}}>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion.name}
              label={suggestion.name}
              accessibilityLabel={`Use ${suggestion.name} as ${seatName}`}
              leading={suggestion.legendName && <LegendAvatar legend={suggestion} size={22} />}
              // A Legend that is already chosen for this game takes precedence over the last one played.
              onPress={() =>
                onChange(player.legendName ? {...player, name: suggestion.name} : suggestion)
              }
            />
          ))}
        </ScrollView>
      )}
      {openPicker === 'legend' && (
        <LegendPickerSheet
          playerName={playerName}
          legendName={player.legendName}
          onChange={choice => onChange(applyLegendChoice(player, choice))}
          onClose={closePicker}
        />
      )}
      {openPicker === 'deck' && (
        <DeckPickerSheet
          playerName={playerName}
          decks={decks}
          deckId={player.deckId}
          onChange={deck => onChange(applyDeckChoice(player, deck, catalog))}
          onClose={closePicker}
        />
      )}
    </View>
  );
}
