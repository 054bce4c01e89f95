import type {ReactElement, ReactNode} from 'react';
import {useStore} from 'zustand';
import {useStores} from '../../context/AppContext';
import type {Catalog} from '../../domain/cards/catalog';
import {useCatalog} from '../../hooks/useCatalog';
import {Button} from '../common/Button';
import {EmptyScreenState} from '../common/EmptyState';
import {ScreenScrollView} from '../common/Screen';
import {SkeletonList} from '../common/Skeleton';
import {SYNC_FAILURE_MESSAGES} from './cardSyncMessages';

interface CatalogGateProps {
  skeleton?: ReactNode;
  children: (catalog: Catalog) => ReactNode;
}

/** Renders `children` once there is card data; until then a skeleton, or the failure with Retry. */
export function CatalogGate({skeleton, children}: CatalogGateProps): ReactElement {
  const {cardSync} = useStores();
  const catalog = useCatalog();
  const failure = useStore(cardSync.state, sync =>
    !catalog && sync.status === 'failed' ? sync.failure : null,
  );

  if (catalog) {
    return <>{children(catalog)}</>;
  }
  if (failure) {
    return (
      <EmptyScreenState
        icon="cloud-off-outline"
        title="Card data not downloaded"
        message={SYNC_FAILURE_MESSAGES[failure]}>
        <Button label="Retry" icon="refresh" onPress={cardSync.syncCards} />
      </EmptyScreenState>
    );
  }
  return <ScreenScrollView>{skeleton ?? <SkeletonList label="Loading cards" />}</ScreenScrollView>;
}
