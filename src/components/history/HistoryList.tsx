import {format} from 'date-fns/format';
import {type ReactElement, useMemo, useState} from 'react';
import {useServices} from '../../context/AppContext';
import {formatRelativeDay} from '../../domain/common/dates';
import {formatSideNames, getSides} from '../../domain/games/sides';
import {groupEntriesByDay, type HistoryEntry} from '../../domain/stats/historyEntries';
import {useDeleteGames} from '../../hooks/useDeleteGames';
import {DoubleTapGuard} from '../common/DoubleTapGuard';
import {ListGroupItem} from '../common/ListGroup';
import {ScreenList} from '../common/ScreenList';
import {SectionHeader} from '../common/Section';
import {memoByContent} from '../common/memoByContent';
import {DeletableRow} from './DeletableRow';
import {GameRow} from './GameRow';
import {MatchRow} from './MatchRow';

// FlashList lays out every item that it is given, so a long history is passed to it in pages.
const PAGE_SIZE = 100;

type HistoryItem =
  | {type: 'day'; key: string; startedAt: string}
  | {type: 'game' | 'match'; key: string; entry: HistoryEntry; isFirst: boolean; isLast: boolean};

function buildItems(entries: readonly HistoryEntry[]): HistoryItem[] {
  return groupEntriesByDay(entries).flatMap<HistoryItem>(day => [
    {type: 'day', key: day.startedAt, startedAt: day.startedAt},
    ...day.entries.map((entry, index) => ({
      type: entry.match ? ('match' as const) : ('game' as const),
      key: entry.id,
      entry,
      isFirst: index === 0,
      isLast: index === day.entries.length - 1,
    })),
  ]);
}

function formatDayTitle(timestamp: string, now: Date): string {
  const relativeDay = formatRelativeDay(timestamp, now);
  if (relativeDay === 'Today' || relativeDay === 'Yesterday') {
    return relativeDay;
  }
  const isThisYear = new Date(timestamp).getFullYear() === now.getFullYear();
  return format(timestamp, isThisYear ? 'EEEE, MMM d' : 'EEEE, MMM d, yyyy');
}

interface EntryRowProps extends Pick<HistoryEntry, 'id' | 'match' | 'games'> {
  isEditing: boolean;
}

function EntryRowView({id, match, games, isEditing}: EntryRowProps): ReactElement {
  const deleteGames = useDeleteGames();
  const names = formatSideNames(getSides(games[0]));
  return (
    <DeletableRow
      contentId={id}
      deleteLabel={`Delete ${match ? 'match' : 'game'}: ${names}`}
      isEditing={isEditing}
      onDelete={() => deleteGames(games.map(game => game.id))}>
      {isSwiping =>
        match ? (
          <MatchRow match={match} games={games} isDisabled={isSwiping} />
        ) : (
          <GameRow game={games[0]} caption="time" isDisabled={isSwiping} />
        )
      }
    </DeletableRow>
  );
}

const EntryRow = memoByContent(EntryRowView);

interface HistoryListProps {
  /** Newest first. */
  entries: readonly HistoryEntry[];
  isEditing: boolean;
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** Games and matches under a heading for each day. */
export function HistoryList({
  entries,
  isEditing,
  header,
  emptyState,
}: HistoryListProps): ReactElement {
  const {getCurrentTime} = useServices();
  const [entryCount, setEntryCount] = useState(PAGE_SIZE);
  const items = useMemo(() => buildItems(entries.slice(0, entryCount)), [entries, entryCount]);
  return (
    <>
      <ScreenList
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        onEndReached={
          entryCount < entries.length ? () => setEntryCount(entryCount + PAGE_SIZE) : undefined
        }
        onEndReachedThreshold={3}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        renderItem={({item}) =>
          item.type === 'day' ? (
            <SectionHeader title={formatDayTitle(item.startedAt, getCurrentTime())} />
          ) : (
            <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
              <EntryRow
                id={item.entry.id}
                match={item.entry.match}
                games={item.entry.games}
                isEditing={isEditing}
              />
            </ListGroupItem>
          )
        }
      />
      {/* A deletion moves the next row's delete button under the finger. */}
      {isEditing && <DoubleTapGuard key={entries.length} />}
    </>
  );
}
