import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {type ReactElement, useMemo, useState} from 'react';
import {View} from 'react-native';
import type {Catalog} from '../../domain/cards/catalog';
import type {CollectionImport} from '../../domain/collection/csvImport';
import {type ImportMode, type ImportPlan, planImport} from '../../domain/collection/importPlan';
import {countOwnedCopies, type OwnedCounts} from '../../domain/collection/owned';
import {sumBy} from '../../domain/common/lists';
import {formatCount} from '../../domain/common/text';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {FlashListCell} from '../common/FlashListCell';
import {ListGroup, ListGroupItem} from '../common/ListGroup';
import {ListRow} from '../common/ListRow';
import {OptionRow} from '../common/OptionRow';
import {CONTENT_COLUMN_STYLE, ScreenFooter} from '../common/Screen';
import {SectionHeader} from '../common/Section';
import {StatTile} from '../common/StatTile';
import {getImportNotes, type ImportNote} from './importNotes';

function renderNote({item}: ListRenderItemInfo<ImportNote>): ReactElement {
  return (
    <View style={CONTENT_COLUMN_STYLE}>
      {item.sectionTitle !== null && <SectionHeader title={item.sectionTitle} />}
      <ListGroupItem isFirst={item.sectionTitle !== null} isLast={item.isLast}>
        <ListRow
          title={item.title}
          subtitle={item.subtitle}
          trailing={item.qty > 0 && <AppText variant="figure">{item.qty}×</AppText>}
        />
      </ListGroupItem>
    </View>
  );
}

interface CollectionImportPreviewProps {
  catalog: Catalog;
  currentCounts: OwnedCounts;
  fileName: string;
  collectionImport: CollectionImport;
  onConfirm: (plan: ImportPlan) => void;
  onChooseFile: () => void;
}

/** What an import would do, with every row that does not count as written. */
export function CollectionImportPreview({
  catalog,
  currentCounts,
  fileName,
  collectionImport,
  onConfirm,
  onChooseFile,
}: CollectionImportPreviewProps): ReactElement {
  const [mode, setMode] = useState<ImportMode>('add');
  const {counts, unmatchedRows} = collectionImport;
  const plan = useMemo(
    () => planImport(catalog, currentCounts, counts, mode),
    [catalog, currentCounts, counts, mode],
  );
  const notes = useMemo(
    () => getImportNotes(collectionImport, plan.cappedCards),
    [collectionImport, plan],
  );
  const currentCopyCount = countOwnedCopies(currentCounts, catalog.cards);
  const currentCopies = formatCount(currentCopyCount, 'copy', 'copies');

  const summary = (
    <View className="gap-3" style={CONTENT_COLUMN_STYLE}>
      <AppText variant="caption" color="textMuted" numberOfLines={1} className="text-center">
        {fileName}
      </AppText>
      <View className="flex-row gap-2">
        <StatTile label="Copies" value={countOwnedCopies(counts, catalog.cards)} />
        <StatTile label="Distinct cards" value={counts.size} />
        <StatTile label="Copies skipped" value={sumBy(unmatchedRows, row => row.qty)} />
      </View>
      <ListGroup>
        <OptionRow
          icon="plus"
          title="Add to my collection"
          subtitle={currentCopyCount > 0 ? `Keeps your ${currentCopies}` : undefined}
          isSelected={mode === 'add'}
          onPress={() => setMode('add')}
        />
        <OptionRow
          icon="swap-horizontal"
          title="Replace"
          subtitle={currentCopyCount > 0 ? `Removes your ${currentCopies} first` : undefined}
          isSelected={mode === 'replace'}
          onPress={() => setMode('replace')}
        />
      </ListGroup>
    </View>
  );

  return (
    <>
      <FlashList
        CellRendererComponent={FlashListCell}
        data={notes}
        renderItem={renderNote}
        ListHeaderComponent={summary}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{paddingBottom: 24}}
      />
      <ScreenFooter>
        <View className="flex-row gap-2">
          <Button label="Other file" variant="secondary" onPress={onChooseFile} />
          <Button
            label={mode === 'add' ? 'Add cards' : 'Replace collection'}
            className="flex-1"
            isDisabled={counts.size === 0}
            onPress={() => onConfirm(plan)}
          />
        </View>
      </ScreenFooter>
    </>
  );
}
