import {useMemo, type ReactElement} from 'react';
import type {Game} from '../../domain/games/game';
import {buildTimeline, listScoreChanges} from '../../domain/games/timeline';
import {useGameEvents} from '../../hooks/useStoredGame';
import {ExpandableList} from '../common/ExpandableList';
import {ListGroup} from '../common/ListGroup';
import {ListRow} from '../common/ListRow';
import {Section} from '../common/Section';
import {SkeletonList} from '../common/Skeleton';
import {ScoreChart} from './ScoreChart';
import {TimelineRow} from './TimelineRow';

const INITIAL_ROW_COUNT = 30;

/** The chart and the list of a game's events. */
export function GameTimeline({game}: {game: Game}): ReactElement {
  const events = useGameEvents(game.id);
  const timeline = useMemo(() => events && buildTimeline(game, events), [game, events]);
  const changes = listScoreChanges(timeline ?? []);
  const hasPoints = game.players.some(({score}) => score > 0);

  return (
    <>
      {changes.length > 0 && (
        <Section title="Score over time">
          <ScoreChart game={game} changes={changes} />
        </Section>
      )}
      <Section title="Timeline">
        {!timeline && <SkeletonList label="Loading the timeline" />}
        {timeline?.length === 0 && (
          <ListGroup>
            <ListRow
              icon="timeline-clock-outline"
              title="No timeline"
              subtitle={
                hasPoints
                  ? 'This game was logged without the Scoreboard.'
                  : 'Nobody scored a point.'
              }
            />
          </ListGroup>
        )}
        {timeline && timeline.length > 0 && (
          <ExpandableList
            label="events"
            rows={timeline}
            initialRowCount={INITIAL_ROW_COUNT}
            renderRow={entry => <TimelineRow key={entry.event.id} game={game} entry={entry} />}
          />
        )}
      </Section>
    </>
  );
}
