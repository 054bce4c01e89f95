import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createRange} from '../../domain/common/lists';
import {formatRoll, getRollOutcome, MAX_STORED_ROLL_COUNT} from '../../domain/tools/rolls';
import type {ToolRoll} from '../../domain/tools/toolRoll';
import {AppText} from '../common/AppText';

const CELL_CLASS = 'h-[50px] items-center justify-center rounded-[10px]';

function RollCell({roll, isLatest}: {roll: ToolRoll; isLatest: boolean}): ReactElement {
  const isCoin = roll.kind === 'coin';
  return (
    <View
      accessible
      role="listitem"
      aria-label={formatRoll(roll)}
      className={`${CELL_CLASS} ${isLatest ? 'bg-primaryContainer' : 'bg-surface'}`}>
      <AppText
        variant="figure"
        color={isLatest ? 'primary' : 'text'}
        maxFontSizeMultiplier={1.1}
        style={{fontSize: isCoin ? 17 : 21, lineHeight: 24}}>
        {getRollOutcome(roll)}
      </AppText>
      <AppText variant="small" color="textMuted" maxFontSizeMultiplier={1.2}>
        {roll.spec}
      </AppText>
    </View>
  );
}

interface RecentRollsProps {
  /** Oldest first. */
  rolls: readonly ToolRoll[];
  rowCount: number;
}

/** Newest first. Unused cells keep their space, so a new result never moves the buttons. */
export function RecentRolls({rolls, rowCount}: RecentRollsProps): ReactElement {
  const columnCount = MAX_STORED_ROLL_COUNT / rowCount;
  return (
    <View className="gap-1">
      <AppText role="heading" variant="overline" color="textMuted">
        Last {MAX_STORED_ROLL_COUNT} results
      </AppText>
      <View role="list" className="-mx-[3px] flex-row flex-wrap">
        {createRange(MAX_STORED_ROLL_COUNT).map(index => {
          const roll = rolls.at(-1 - index);
          return (
            <View key={index} className="p-[3px]" style={{width: `${100 / columnCount}%`}}>
              {roll ? (
                <RollCell roll={roll} isLatest={index === 0} />
              ) : (
                <View className={`${CELL_CLASS} border border-dashed border-border`} />
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}
