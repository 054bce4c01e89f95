import {type ReactElement, useMemo} from 'react';
import {formatCount} from '../../domain/common/text';
import type {GameQuery} from '../../domain/stats/gameQuery';
import {getLegendLabel} from '../../domain/stats/leaderboard';
import {
  type PlayerRow,
  tallyHeadToHead,
  tallyOpposingLegends,
  tallyPlayerDecks,
  tallyPlayerLegends,
  tallyPlayerMatches,
  tallyPlayerMonths,
} from '../../domain/stats/playerStats';
import {formatTally, getTotalCount} from '../../domain/stats/tally';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCatalog} from '../../hooks/useCatalog';
import {useEndedGames} from '../../hooks/useEndedGames';
import {usePlayerRows} from '../../hooks/usePlayerRows';
import {useStoredRecords} from '../../hooks/useStoredRecords';
import {Avatar} from '../common/Avatar';
import {ExpandableList} from '../common/ExpandableList';
import {Section} from '../common/Section';
import {LegendTallyList} from './LegendTallyList';
import {MonthChart} from './MonthChart';
import {PlayerAvatar} from './PlayerAvatar';
import {StatTileRow} from './StatTileRow';
import {TallyRow} from './TallyRow';

// Each section tallies its own figures, so that React can draw a frame between two of them.
interface PlayerSectionProps {
  player: PlayerRow;
}

function useOpenGames({
  name,
  playerKey,
}: PlayerRow): (subtitle: string, query: Partial<GameQuery>) => void {
  const navigation = useAppNavigation();
  return (subtitle, {subject, opponent}) =>
    navigation.navigate('GameList', {
      title: name,
      subtitle,
      query: {subject: {...subject, playerKey}, opponent},
    });
}

export function PlayerRecordTiles({player}: PlayerSectionProps): ReactElement {
  const matches = useStoredRecords('matches');
  const games = useEndedGames();
  const {playerKey} = player;
  const matchTally = useMemo(
    () => tallyPlayerMatches(playerKey, games ?? [], matches ?? []),
    [playerKey, games, matches],
  );
  return (
    <StatTileRow
      tiles={[
        {label: formatCount(getTotalCount(player.tally), 'game'), value: formatTally(player.tally)},
        {
          label: formatCount(getTotalCount(matchTally), 'match', 'matches'),
          value: formatTally(matchTally),
        },
      ]}
    />
  );
}

export function PlayerMonthsSection({player}: PlayerSectionProps): ReactElement {
  const months = useMemo(() => tallyPlayerMonths(player), [player]);
  return (
    <Section title="Win % by month">
      <MonthChart months={months} />
    </Section>
  );
}

export function PlayerLegendsSection({player}: PlayerSectionProps): ReactElement {
  const openGames = useOpenGames(player);
  const rows = useMemo(() => tallyPlayerLegends(player), [player]);
  return (
    <Section title="Playing as">
      <LegendTallyList
        rows={rows}
        onPress={legendName =>
          openGames(`as ${getLegendLabel(legendName)}`, {subject: {legendName}})
        }
      />
    </Section>
  );
}

export function OpposingLegendsSection({player}: PlayerSectionProps): ReactElement {
  const openGames = useOpenGames(player);
  const rows = useMemo(() => tallyOpposingLegends(player), [player]);
  return (
    <Section title="Playing against">
      <LegendTallyList
        rows={rows}
        isOpposing
        onPress={legendName =>
          openGames(`vs ${getLegendLabel(legendName)}`, {opponent: {legendName}})
        }
      />
    </Section>
  );
}

export function PlayerDecksSection({player}: PlayerSectionProps): ReactElement | null {
  const openGames = useOpenGames(player);
  const decks = useStoredRecords('decks');
  const catalog = useCatalog();
  const rows = useMemo(() => tallyPlayerDecks(player), [player]);
  if (!decks || rows.length === 0) {
    return null;
  }
  return (
    <Section title="By deck">
      <ExpandableList
        label="decks"
        rows={rows}
        renderRow={({deckId, tally}) => {
          const deck = decks.find(({id}) => id === deckId);
          const name = deck?.name ?? 'Deleted deck';
          return (
            <TallyRow
              key={deckId}
              title={name}
              tally={tally}
              leading={
                <Avatar card={catalog?.cardsById.get(deck?.legendId ?? '')} name={name} size={40} />
              }
              onPress={() => openGames(`with ${name}`, {subject: {deckId}})}
            />
          );
        }}
      />
    </Section>
  );
}

export function HeadToHeadSection({player}: PlayerSectionProps): ReactElement | null {
  const openGames = useOpenGames(player);
  const players = usePlayerRows();
  const rows = useMemo(() => tallyHeadToHead(player, players ?? []), [player, players]);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title="Head to head">
      <ExpandableList
        label="opponents"
        rows={rows}
        renderRow={({opponent, tally}) => (
          <TallyRow
            key={opponent.playerKey}
            title={`vs ${opponent.name}`}
            tally={tally}
            leading={<PlayerAvatar player={opponent} size={40} />}
            onPress={() =>
              openGames(`vs ${opponent.name}`, {opponent: {playerKey: opponent.playerKey}})
            }
          />
        )}
      />
    </Section>
  );
}
