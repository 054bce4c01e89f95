import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {type ReactElement, useMemo, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Game} from '../../domain/games/game';
import {listLegendNames} from '../../domain/stats/historyEntries';
import {getLegendLabel, type LegendName} from '../../domain/stats/leaderboard';
import {SCREEN_MARGIN} from '../../theme/tokens';
import {Chip} from '../common/Chip';
import {LegendAvatar} from '../common/LegendAvatar';
import {ListGroupItem} from '../common/ListGroup';
import {OptionRow} from '../common/OptionRow';
import {Sheet} from '../common/Sheet';
import {getShortLegendLabel} from '../stats/statsLabels';

const ALL_LEGENDS_LABEL = 'All Legends';

/** `undefined` is every Legend. */
type LegendOption = LegendName | undefined;

interface LegendFilterProps {
  /** The options are the Legends of these games, so the filter needs no card data. */
  games: readonly Game[];
  value: LegendOption;
  onChange: (value: LegendOption) => void;
}

function LegendOptionList({games, value, onChange}: LegendFilterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const options = useMemo(
    () => [undefined, ...listLegendNames(games)].map(legendName => ({legendName})),
    [games],
  );
  return (
    <BottomSheetFlatList
      data={options}
      keyExtractor={({legendName}) => String(legendName)}
      contentContainerStyle={{paddingBottom: insets.bottom + SCREEN_MARGIN}}
      renderItem={({item: {legendName}, index}) => (
        <ListGroupItem isFirst={index === 0} isLast={index === options.length - 1}>
          <OptionRow
            title={legendName === undefined ? ALL_LEGENDS_LABEL : getLegendLabel(legendName)}
            icon={legendName === undefined ? 'account-group' : undefined}
            leading={legendName !== undefined && <LegendAvatar legend={{legendName}} size={36} />}
            isSelected={legendName === value}
            onPress={() => onChange(legendName)}
          />
        </ListGroupItem>
      )}
    />
  );
}

export function LegendFilterChip({games, value, onChange}: LegendFilterProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = value === undefined ? ALL_LEGENDS_LABEL : getShortLegendLabel(value);
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`Legend: ${label}`}
        hasMenu
        isSelected={value !== undefined}
        leading={value ? <LegendAvatar legend={{legendName: value}} size={22} /> : null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Legend" isFullHeight onClose={() => setIsOpen(false)}>
          <LegendOptionList
            games={games}
            value={value}
            onChange={legendName => {
              onChange(legendName);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
