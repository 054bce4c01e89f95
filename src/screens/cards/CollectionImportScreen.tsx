import type {ReactElement} from 'react';
import {CatalogGate} from '../../components/cardData/CatalogGate';
import {CollectionImportPreview} from '../../components/collection/CollectionImportPreview';
import {Button} from '../../components/common/Button';
import {EmptyScreenState} from '../../components/common/EmptyState';
import {ProgressDialog} from '../../components/common/ProgressDialog';
import {Screen, ScreenScrollView} from '../../components/common/Screen';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {SkeletonList} from '../../components/common/Skeleton';
import type {Catalog} from '../../domain/cards/catalog';
import {getCompletion} from '../../domain/collection/completion';
import {formatCount} from '../../domain/common/text';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCollectionImport} from '../../hooks/useCollectionImport';
import {useOwnedCounts} from '../../hooks/useOwnedCounts';

function ImportSteps({catalog}: {catalog: Catalog}): ReactElement {
  const navigation = useAppNavigation();
  const counts = useOwnedCounts();
  const {step, chooseFile, confirmImport, undoImport} = useCollectionImport(catalog);

  if (!counts || step.name === 'reading') {
    return (
      <ScreenScrollView>
        <SkeletonList label="Loading" />
        {step.name === 'reading' && (
          <ProgressDialog title="Reading file" fraction={step.fraction} />
        )}
      </ScreenScrollView>
    );
  }
  switch (step.name) {
    case 'start':
      return (
        <EmptyScreenState
          icon="file-delimited-outline"
          title="Bring your collection"
          message="Choose a CSV export from Piltover Archive, riftbound.gg, TCGplayer, CardNexus or a spreadsheet. You see a preview before anything changes.">
          <Button label="Choose file" icon="folder-open-outline" onPress={chooseFile} />
        </EmptyScreenState>
      );
    case 'failed':
      return (
        <EmptyScreenState
          isError
          icon="file-alert-outline"
          title="Nothing was imported"
          message={step.message}>
          <Button label="Choose another file" onPress={chooseFile} />
        </EmptyScreenState>
      );
    case 'preview':
      return (
        <CollectionImportPreview
          catalog={catalog}
          currentCounts={counts}
          fileName={step.file.fileName}
          collectionImport={step.file.collectionImport}
          onConfirm={confirmImport}
          onChooseFile={chooseFile}
        />
      );
    case 'imported': {
      const {copyCount, singleCount} = getCompletion(catalog.cards, counts);
      return (
        <EmptyScreenState
          icon="check-bold"
          title="Collection imported"
          message={`You now own ${formatCount(copyCount, 'copy', 'copies')} of ${formatCount(singleCount, 'card')}.`}>
          <Button label="Done" onPress={() => navigation.goBack()} />
          <Button label="Undo import" icon="undo" variant="secondary" onPress={undoImport} />
        </EmptyScreenState>
      );
    }
  }
}

export function CollectionImportScreen(): ReactElement {
  return (
    <Screen edges={['top']}>
      <ScreenHeader title="Import collection" />
      <CatalogGate>{catalog => <ImportSteps catalog={catalog} />}</CatalogGate>
    </Screen>
  );
}
