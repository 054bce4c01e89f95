import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getCompletion} from '../../domain/collection/completion';
import {formatCollectionCsv} from '../../domain/collection/csvExport';
import {formatCount, formatPercent} from '../../domain/common/text';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useFileExport} from '../../hooks/useFileExport';
import {useOwnedCounts} from '../../hooks/useOwnedCounts';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ListGroup} from '../common/ListGroup';
import {ListRow} from '../common/ListRow';
import {Panel} from '../common/Panel';
import {Section} from '../common/Section';
import {SkeletonList} from '../common/Skeleton';
import {StatTile} from '../common/StatTile';
import {CompletionLists, type CompletionListsProps} from './CompletionLists';
import {UndoImportRow} from './UndoImportRow';

function FirstCardsPrompt(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Panel className="gap-1">
      <AppText role="heading" variant="subheading">
        Start your collection
      </AppText>
      <AppText color="textMuted">
        Tap in the cards you own, or bring them over from another app.
      </AppText>
      <View className="mt-2 flex-row gap-2">
        <Button
          label="Add cards"
          className="flex-1"
          onPress={() => navigation.navigate('QuickAdd')}
        />
        <Button
          label="Import"
          variant="secondary"
          className="flex-1"
          onPress={() => navigation.navigate('CollectionImport')}
        />
      </View>
    </Panel>
  );
}

export function CollectionOverview(props: Omit<CompletionListsProps, 'counts'>): ReactElement {
  const {catalog} = props;
  const navigation = useAppNavigation();
  const exportFile = useFileExport();
  const counts = useOwnedCounts();
  if (!counts) {
    return <SkeletonList label="Loading collection" />;
  }
  const {copyCount, singleCount, cardCount} = getCompletion(catalog.cards, counts);
  const removedCardCount = [...counts].filter(
    ([cardId, count]) => count > 0 && !catalog.cardsById.has(cardId),
  ).length;

  return (
    <>
      {counts.size === 0 && <FirstCardsPrompt />}
      <View className="flex-row gap-2">
        <StatTile label="Total owned" value={copyCount} />
        <StatTile label="Distinct cards" value={singleCount} />
        <StatTile label="Complete" value={formatPercent(singleCount, cardCount)} />
      </View>
      {removedCardCount > 0 && (
        <AppText variant="caption" color="textMuted">
          Not counted here: {formatCount(removedCardCount, 'card')} that the card data no longer
          lists. Your copies are kept.
        </AppText>
      )}
      <UndoImportRow />
      <CompletionLists {...props} counts={counts} />
      <Section title="Import and export">
        <ListGroup>
          <ListRow
            icon="tray-arrow-down"
            title="Import CSV"
            subtitle="From another app or a spreadsheet"
            onPress={() => navigation.navigate('CollectionImport')}
          />
          <ListRow
            icon="tray-arrow-up"
            title="Export CSV"
            subtitle="For a spreadsheet or riftbound.gg"
            isDisabled={counts.size === 0}
            trailing={null}
            onPress={() =>
              exportFile({
                name: 'runetally-collection.csv',
                mimeType: 'text/csv',
                text: formatCollectionCsv(catalog, counts),
              })
            }
          />
        </ListGroup>
      </Section>
    </>
  );
}
