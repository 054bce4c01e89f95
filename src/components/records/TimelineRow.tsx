import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Game} from '../../domain/games/game';
import {formatElapsedTime} from '../../domain/games/roundClock';
import {getSide, getSideName, getSides} from '../../domain/games/sides';
import type {TimelineEntry} from '../../domain/games/timeline';
import {POINT_STYLES} from '../../theme/domains';
import {FIXED_COLORS} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {EventIcon} from '../common/EventIcon';

const EVENT_STYLES = {
  conquer: POINT_STYLES.conquer,
  hold: POINT_STYLES.hold,
  manualPlus: {...POINT_STYLES.other, label: 'Manual'},
  manualMinus: {...POINT_STYLES.other, label: 'Manual', icon: 'minus'},
  undo: {label: 'Undo', color: FIXED_COLORS.manual, icon: 'undo'},
} as const;

/** "Hold +1", "Conquer +0 · draw a card instead" or "Undo Hold −1". */
function describeEvent({event, undoneEvent, isEffective}: TimelineEntry): string {
  const labels = [event, undoneEvent].flatMap(item => (item ? EVENT_STYLES[item.kind].label : []));
  const delta = `${event.delta < 0 ? '−' : '+'}${Math.abs(event.delta)}`;
  return [
    [...labels, delta].join(' '),
    event.kind === 'conquer' && event.delta === 0 && 'draw a card instead',
    event.kind !== 'undo' && !isEffective && 'undone',
  ]
    .filter(Boolean)
    .join(' · ');
}

interface TimelineRowProps {
  game: Game;
  entry: TimelineEntry;
}

export function TimelineRow({game, entry}: TimelineRowProps): ReactElement {
  const {event, elapsedMs, scores, isEffective} = entry;
  const side = getSide(game, event.seat);
  const sideIndex = getSides(game).findIndex(({seat}) => seat === side.seat);
  const time = formatElapsedTime(elapsedMs);
  const description = describeEvent(entry);
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${time}, ${getSideName(side)}, ${description}, ${scores.join('–')}`}
      className="flex-row items-center gap-2.5 px-3 py-2">
      <AppText variant="caption" color="textMuted" className="min-w-10">
        {time}
      </AppText>
      <View style={{opacity: isEffective ? 1 : 0.5}}>
        <EventIcon {...EVENT_STYLES[event.kind]} size={28} />
      </View>
      <View className="flex-1">
        <AppText variant="bodyStrong" color={isEffective ? 'text' : 'textMuted'} numberOfLines={1}>
          {getSideName(side)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      </View>
      <AppText variant="figure" color="textMuted">
        {scores.map((score, index) => (
          <AppText key={index} variant="figure" color="textMuted">
            {index > 0 && '–'}
            <AppText variant="figure" color={index === sideIndex ? 'text' : 'textMuted'}>
              {score}
            </AppText>
          </AppText>
        ))}
      </AppText>
    </View>
  );
}
