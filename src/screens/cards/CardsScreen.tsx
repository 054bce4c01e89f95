import {type ReactElement, startTransition, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {CatalogGate} from '../../components/cardData/CatalogGate';
import {CardBrowser} from '../../components/cards/CardBrowser';
import {CardGridSkeleton} from '../../components/cards/CardGridSkeleton';
import {CardsHeader, type CardsView} from '../../components/cards/CardsHeader';
import {CollectionOverview} from '../../components/collection/CollectionOverview';
import type {CompletionOptions} from '../../components/collection/CompletionLists';
import {Screen} from '../../components/common/Screen';
import {TabHeader} from '../../components/common/ScreenHeader';
import {type CardFilters, EMPTY_CARD_FILTERS} from '../../domain/cards/cardFilters';
import type {Catalog} from '../../domain/cards/catalog';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCardQuery} from '../../hooks/useCardQuery';
import {useCatalog} from '../../hooks/useCatalog';

function CardViews({catalog}: {catalog: Catalog}): ReactElement {
  const navigation = useAppNavigation();
  const search = useCardQuery(catalog);
  const [view, setView] = useState<CardsView>('browse');
  // Held here, so that they persist while `view` is browse.
  const [completionOptions, setCompletionOptions] = useState<CompletionOptions>({
    goal: 'singleCount',
    includesShowcase: true,
  });

  function browseCards(filters: Partial<CardFilters>): void {
    // Outside a transition, the grid would open on the previous results, which are deferred.
    startTransition(() => {
      // Completion counts printings, so the grid must list them all.
      search.updateQuery({
        text: '',
        filters: {...EMPTY_CARD_FILTERS, ...filters},
        isGroupedByName: false,
      });
      setView('browse');
    });
  }

  const header = (
    <CardsHeader
      view={view}
      onChangeView={setView}
      onQuickAdd={() =>
        navigation.navigate('QuickAdd', {setCode: search.query.filters.setCodes[0]})
      }
    />
  );

  return view === 'browse' ? (
    <CardBrowser search={search} header={header} />
  ) : (
    <ScrollView>
      {header}
      <View className="gap-3 px-4 pb-6">
        <CollectionOverview
          catalog={catalog}
          options={completionOptions}
          onChangeOptions={setCompletionOptions}
          onBrowse={browseCards}
        />
      </View>
    </ScrollView>
  );
}

export function CardsScreen(): ReactElement {
  const hasCatalog = useCatalog() !== null;
  return (
    <Screen edges={['top']}>
      {!hasCatalog && <TabHeader title="Cards" />}
      <CatalogGate skeleton={<CardGridSkeleton />}>
        {catalog => <CardViews catalog={catalog} />}
      </CatalogGate>
    </Screen>
  );
}
