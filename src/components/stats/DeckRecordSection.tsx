import {type ReactElement, useDeferredValue, useMemo} from 'react';
import {buildDeckStats} from '../../domain/stats/deckStats';
import {getLegendLabel} from '../../domain/stats/leaderboard';
import {formatTally, formatWinRate, getTotalCount} from '../../domain/stats/tally';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDeck} from '../../hooks/useDecks';
import {useEndedGames} from '../../hooks/useEndedGames';
import {ListGroup} from '../common/ListGroup';
import {ListRow} from '../common/ListRow';
import {Section} from '../common/Section';
import {SkeletonList} from '../common/Skeleton';
import {LegendTallyList} from './LegendTallyList';
import {StatTileRow} from './StatTileRow';

const TITLE = 'Record';

interface DeckRecordSectionProps {
  deckId: string;
}

/** The record of a deck, and its matchups. */
export function DeckRecordSection({deckId}: DeckRecordSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const title = useDeck(deckId)?.name ?? '';
  // The deck appears first; a long history is tallied in a later render.
  const games = useDeferredValue(useEndedGames() ?? null, null);
  const stats = useMemo(() => games && buildDeckStats(games, deckId), [games, deckId]);

  if (!stats) {
    return (
      <Section title={TITLE}>
        <SkeletonList label="Loading the record" rowCount={1} />
      </Section>
    );
  }
  if (getTotalCount(stats.tally) === 0) {
    return (
      <Section title={TITLE}>
        <ListGroup>
          <ListRow
            icon="chart-bar"
            title="No games with this deck yet"
            subtitle="Choose it in New game to see its record and matchups."
          />
        </ListGroup>
      </Section>
    );
  }
  return (
    <Section
      title={TITLE}
      action={{
        label: 'See games',
        onPress: () => navigation.navigate('GameList', {title, query: {subject: {deckId}}}),
      }}>
      <StatTileRow
        tiles={[
          {label: 'Games', value: String(getTotalCount(stats.tally))},
          {label: 'Record', value: formatTally(stats.tally)},
          {label: 'Win rate', value: formatWinRate(stats.tally)},
        ]}
      />
      <LegendTallyList
        rows={stats.matchups}
        isOpposing
        onPress={legendName =>
          navigation.navigate('GameList', {
            title,
            subtitle: `vs ${getLegendLabel(legendName)}`,
            query: {subject: {deckId}, opponent: {legendName}},
          })
        }
      />
    </Section>
  );
}
