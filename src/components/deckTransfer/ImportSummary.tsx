import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Catalog} from '../../domain/cards/catalog';
import {formatCount} from '../../domain/common/text';
import type {DeckList} from '../../domain/decks/deck';
import {FORMAT_RULES} from '../../domain/decks/validation/formatRules';
import {useDeckOwnership} from '../../hooks/useDecks';
import {ListGroup} from '../common/ListGroup';
import {ListRow} from '../common/ListRow';
import {ProgressBar} from '../common/ProgressBar';

interface ImportSummaryProps {
  deckList: DeckList;
  catalog: Catalog;
  onOpenSettings: () => void;
}

export function ImportSummary({
  deckList,
  catalog,
  onOpenSettings,
}: ImportSummaryProps): ReactElement {
  const ownership = useDeckOwnership(deckList, catalog);
  return (
    <ListGroup>
      {ownership && (
        <ListRow
          icon="cards"
          title={
            ownership.missingCount > 0
              ? `${formatCount(ownership.missingCount, 'copy', 'copies')} missing`
              : 'Nothing missing'
          }
          subtitle={`You own ${ownership.ownedCount} of ${ownership.totalCount}`}
          trailing={
            <View className="w-1/4">
              <ProgressBar fraction={ownership.ownedCount / ownership.totalCount} />
            </View>
          }
        />
      )}
      <ListRow
        icon="rename"
        title="Name and format"
        subtitle={`${FORMAT_RULES[deckList.format].label} rules`}
        onPress={onOpenSettings}
      />
    </ListGroup>
  );
}
