import {NavigationContainerRefContext} from '@react-navigation/native';
import {type ReactElement, use, useEffect, useEffectEvent, useRef} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {useNotice} from '../../context/NoticeContext';
import type {RoundClock} from '../../domain/games/match';
import {isTimeCalled} from '../../domain/games/roundClock';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useHaptics} from '../../hooks/useHaptics';
import {useMatch, useMatchResult} from '../../hooks/useMatch';
import {useStoredSelector} from '../../hooks/useStoredRecords';

/** Fires when `clock` reaches zero, and not for one that was at zero on mount. */
function ClockAlarm({clock}: {clock: RoundClock}): null {
  const navigation = use(NavigationContainerRefContext);
  const triggerHaptic = useHaptics();
  const showNotice = useNotice();
  const isTimeUp = useCurrentTime(at => isTimeCalled(clock, at));
  const wasTimeUp = useRef(isTimeUp);

  const triggerAlarm = useEffectEvent(() => {
    triggerHaptic('alarm');
    // The Scoreboard opens its own dialog.
    if (navigation?.getCurrentRoute()?.name !== 'Scoreboard') {
      showNotice({message: 'Time is up on the round clock'});
    }
  });
  useEffect(() => {
    if (isTimeUp && !wasTimeUp.current) {
      triggerAlarm();
    }
    wasTimeUp.current = isTimeUp;
  }, [isTimeUp]);
  return null;
}

function MatchAlarm({matchId}: {matchId: string}): ReactElement | null {
  const clock = useMatch(matchId)?.clock;
  const status = useMatchResult(clock ? matchId : null)?.status;
  return clock && status === 'inProgress' ? <ClockAlarm clock={clock} /> : null;
}

/** Watches the round clocks from outside the screens, which freeze when they lose focus. */
export function RoundAlarms(): ReactElement {
  const activeMatchIds = useStoredSelector(
    'activeGames',
    useShallow((activeGames = []) => activeGames.map(({game}) => game.matchId)),
  );
  // Between two games, a match has no active game.
  const latestMatchId = useStoredSelector('matches', matches => matches?.at(-1)?.id);
  const matchIds = new Set([...activeMatchIds, latestMatchId]);
  return (
    <>{[...matchIds].map(matchId => matchId && <MatchAlarm key={matchId} matchId={matchId} />)}</>
  );
}
