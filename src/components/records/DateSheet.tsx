import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameMonth} from 'date-fns/isSameMonth';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfWeek} from 'date-fns/startOfWeek';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useServices} from '../../context/AppContext';
import {DAYS_PER_WEEK} from '../../domain/common/dates';
import {createRange} from '../../domain/common/lists';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';
import {Sheet} from '../common/Sheet';
import {Touchable} from '../common/Touchable';

// The most that a month spans. A constant count keeps the sheet's height between months.
const WEEK_COUNT = 6;

interface DayButtonProps {
  day: Date;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function DayButton({day, isSelected, isDisabled, onPress}: DayButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={format(day, 'MMMM d, yyyy')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 items-center justify-center rounded-xl ${isSelected ? 'bg-primary' : 'bg-transparent'}`}>
      <AppText variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
        {day.getDate()}
      </AppText>
    </Touchable>
  );
}

interface DateSheetProps {
  date: Date;
  /** Receives the start of the chosen local day. */
  onChange: (day: Date) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

/** A month calendar that offers today and every day before it. */
export function DateSheet({date, onChange, onClose}: DateSheetProps): ReactElement {
  const now = useServices().getCurrentTime();
  const [month, setMonth] = useState(() => startOfMonth(date));
  const weeks = createRange(WEEK_COUNT).map(weekIndex =>
    createRange(DAYS_PER_WEEK).map(dayIndex =>
      addDays(startOfWeek(month), weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );

  function chooseDay(day: Date): void {
    onChange(day);
    onClose();
  }

  return (
    <Sheet title="Date played" onClose={onClose}>
      <View className="-mx-2.5">
        <View className="flex-row items-center justify-between">
          <IconButton
            icon="chevron-left"
            label="Previous month"
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <AppText variant="subheading" aria-live="polite">
            {format(month, 'MMMM yyyy')}
          </AppText>
          <IconButton
            icon="chevron-right"
            label="Next month"
            isDisabled={isSameMonth(month, now)}
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </View>
        <View aria-hidden className="flex-row py-1">
          {weeks[0].map((day, index) => (
            <AppText key={index} variant="small" color="textMuted" className="flex-1 text-center">
              {format(day, 'EEE')}
            </AppText>
          ))}
        </View>
        {weeks.map((days, weekIndex) => (
          <View key={weekIndex} className="h-11 flex-row">
            {days.map((day, dayIndex) => (
              <View key={dayIndex} className="flex-1">
                {isSameMonth(day, month) && (
                  <DayButton
                    day={day}
                    isSelected={isSameDay(day, date)}
                    isDisabled={day > now}
                    onPress={() => chooseDay(day)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}
