import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useServices} from '../../context/AppContext';
import {ThemeScope} from '../../context/ThemeContext';
import type {Catalog} from '../../domain/cards/catalog';
import {formatRelativeDay} from '../../domain/common/dates';
import type {Deck} from '../../domain/decks/deck';
import {getOwnedPercent} from '../../domain/decks/ownership';
import {findLegend} from '../../domain/decks/resolveDeck';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDeckOwnership} from '../../hooks/useDecks';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';
import {Touchable} from '../common/Touchable';
import {DeckValidityBadge, formatValidity} from './DeckValidityBadge';
import {FadedArt} from './FadedArt';
import {LegendLine} from './LegendLine';

interface DeckTileProps {
  deck: Deck;
  catalog: Catalog;
  onOpenMenu: (deck: Deck) => void;
}

export const DeckTile = memo(function DeckTileView({
  deck,
  catalog,
  onOpenMenu,
}: DeckTileProps): ReactElement {
  const navigation = useAppNavigation();
  const {getCurrentTime} = useServices();
  const ownership = useDeckOwnership(deck, catalog);
  const legend = findLegend(deck, catalog);
  const details = [
    ownership?.totalCount && `${getOwnedPercent(ownership)}% owned`,
    formatRelativeDay(deck.updatedAt, getCurrentTime()),
  ].filter(Boolean);

  return (
    <View className="grow">
      <Touchable
        aria-label={[...new Set([deck.name, legend?.name]), formatValidity(deck), ...details]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('DeckDetail', {deckId: deck.id})}
        onLongPress={() => onOpenMenu(deck)}
        className="grow overflow-hidden rounded-xl border border-border bg-surface">
        <ThemeScope scheme="dark" className="min-h-28 grow justify-end p-3">
          <FadedArt card={legend} />
          <View className="w-[64%] gap-1.5">
            <AppText variant="figureLarge" numberOfLines={2} style={{fontSize: 24}}>
              {deck.name}
            </AppText>
            <LegendLine legend={legend} deckName={deck.name} />
          </View>
        </ThemeScope>
        <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2 gap-y-1 py-1.5 pl-3 pr-11">
          <DeckValidityBadge isValid={deck.isValid} format={deck.format} />
          <AppText variant="caption" color="textMuted">
            {details.join(' · ')}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={`More for ${deck.name}`}
        color="textMuted"
        onPress={() => onOpenMenu(deck)}
        className="absolute bottom-px right-0"
      />
    </View>
  );
});
