import {Fragment, type ReactElement, useMemo, useState} from 'react';
import {View} from 'react-native';
import {getRecentPlayers, suggestPlayers} from '../../domain/games/recent';
import type {GameSetup, PlayerSetup} from '../../domain/games/setup';
import {getSideSeat} from '../../domain/games/sides';
import {useContentFrame} from '../../hooks/useContentFrame';
import {useStoredRecords} from '../../hooks/useStoredRecords';
import {AppText} from '../common/AppText';
import {PlayerSetupFields} from './PlayerSetupFields';

const MAX_SUGGESTION_COUNT = 8;
const MIN_TWO_COLUMN_WIDTH = 600;

interface PlayerSetupListProps extends Pick<GameSetup, 'players' | 'isTeamGame'> {
  onChange: (players: PlayerSetup[]) => void;
}

/** The fields of every seat. Recent players are offered for the name being typed, else the first blank one. */
export function PlayerSetupList({
  players,
  isTeamGame,
  onChange,
}: PlayerSetupListProps): ReactElement {
  const [focusedSeat, setFocusedSeat] = useState<number | null>(null);
  const hasTwoColumns = useContentFrame().width >= MIN_TWO_COLUMN_WIDTH;
  const games = useStoredRecords('games');
  const recentPlayers = useMemo(() => getRecentPlayers(games ?? []), [games]);
  const names = players.map(player => player.name);
  const suggestionsBySeat = names.map(name => suggestPlayers(recentPlayers, name, names));
  const suggestedSeat =
    focusedSeat !== null && suggestionsBySeat[focusedSeat]?.length
      ? focusedSeat
      : names.indexOf('');

  return (
    <View className="flex-row flex-wrap gap-3">
      {players.map((player, seat) => (
        <Fragment key={seat}>
          {isTeamGame && getSideSeat({isTeamGame}, seat) === seat && (
            <AppText role="heading" variant="overline" color="textMuted" className="w-full">
              {seat === 0 ? 'Team 1' : 'Team 2'}
            </AppText>
          )}
          <View className={hasTwoColumns ? 'w-2/5 grow' : 'w-full'}>
            <PlayerSetupFields
              seat={seat}
              player={player}
              suggestions={
                seat === suggestedSeat ? suggestionsBySeat[seat].slice(0, MAX_SUGGESTION_COUNT) : []
              }
              onNameFocus={() => setFocusedSeat(seat)}
              onChange={changedPlayer =>
                onChange(
                  players.map((current, index) => (index === seat ? changedPlayer : current)),
                )
              }
            />
          </View>
        </Fragment>
      ))}
    </View>
  );
}
