import {min} from 'date-fns/min';
import {set} from 'date-fns/set';
import {useState, type ReactElement} from 'react';
import {useServices} from '../../context/AppContext';
import {formatDate} from '../../domain/common/dates';
import {previewDraft, type PastGameDraft} from '../../domain/games/pastGameDraft';
import {ListGroup} from '../common/ListGroup';
import {ListRow} from '../common/ListRow';
import {OptionSheet} from '../common/OptionSheet';
import {Section} from '../common/Section';
import {TargetScoreRow} from '../play/GameOptionRows';
import {DateSheet} from './DateSheet';

interface PastGameDetailsProps {
  draft: PastGameDraft;
  onChange: (draft: PastGameDraft) => void;
}

/** The date, first player and target score of a logged game. */
export function PastGameDetails({draft, onChange}: PastGameDetailsProps): ReactElement {
  const {getCurrentTime} = useServices();
  const [openSheet, setOpenSheet] = useState<'date' | 'firstSeat' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const firstSeatOptions = [
    {value: null, label: 'Not recorded'},
    ...previewDraft(draft).players.map(({seat, name}) => ({value: seat, label: name})),
  ];

  /** Keeps the time of day, so that the games of one day stay in the order in which they are logged. */
  function changeDay(day: Date): void {
    const dayFields = {year: day.getFullYear(), month: day.getMonth(), date: day.getDate()};
    const playedAt = min([set(draft.playedAt, dayFields), getCurrentTime()]).toISOString();
    onChange({...draft, playedAt});
  }

  return (
    <Section title="Details">
      <ListGroup>
        <ListRow
          icon="calendar"
          title="Date"
          subtitle={formatDate(draft.playedAt)}
          onPress={() => setOpenSheet('date')}
        />
        <ListRow
          icon="numeric-1-circle"
          title="First player"
          subtitle={firstSeatOptions.find(({value}) => value === draft.firstSeat)?.label}
          onPress={() => setOpenSheet('firstSeat')}
        />
        <TargetScoreRow
          value={draft.targetScore}
          onChange={targetScore => onChange({...draft, targetScore})}
        />
      </ListGroup>
      {openSheet === 'date' && (
        <DateSheet date={new Date(draft.playedAt)} onChange={changeDay} onClose={closeSheet} />
      )}
      {openSheet === 'firstSeat' && (
        <OptionSheet
          title="Who went first?"
          options={firstSeatOptions}
          value={draft.firstSeat}
          onChange={firstSeat => onChange({...draft, firstSeat})}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
