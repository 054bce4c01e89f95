import {type ReactElement, useState} from 'react';
import type {CardFilters} from '../../domain/cards/cardFilters';
import type {Catalog} from '../../domain/cards/catalog';
import {
  getCompletion,
  getCompletionByRarity,
  PLAYSET_SIZE,
} from '../../domain/collection/completion';
import type {OwnedCounts} from '../../domain/collection/owned';
import {RARITY_STYLES} from '../../theme/rarities';
import {RarityIcon} from '../cards/RarityIcon';
import {ListGroup} from '../common/ListGroup';
import {OptionSheet} from '../common/OptionSheet';
import {Section} from '../common/Section';
import {SegmentedControl} from '../common/SegmentedControl';
import {CompletionRow} from './CompletionRow';
import {SetAvatar} from './SetAvatar';

const GOAL_OPTIONS = [
  {value: 'singleCount', label: 'Singles'},
  {value: 'playsetCount', label: `Playsets (${PLAYSET_SIZE} copies)`},
] as const;
const ALL_SETS_LABEL = 'All sets';

type Goal = (typeof GOAL_OPTIONS)[number]['value'];

interface CompletionListsProps {
  catalog: Catalog;
  counts: OwnedCounts;
  onBrowse: (filters: Partial<CardFilters>) => void;
}

function RarityList({
  catalog,
  counts,
  goal,
  onBrowse,
}: CompletionListsProps & {goal: Goal}): ReactElement {
  const [setCode, setSetCode] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const set = catalog.sets.find(({code}) => code === setCode);
  const setLabel = set?.name ?? ALL_SETS_LABEL;
  return (
    <Section
      title="By rarity"
      action={{
        label: setLabel,
        accessibilityLabel: `Rarities of: ${setLabel}`,
        onPress: () => setIsSheetOpen(true),
      }}>
      <ListGroup>
        {getCompletionByRarity((set ?? catalog).cards, counts).map(({rarity, ...completion}) => (
          <CompletionRow
            key={rarity}
            title={rarity}
            leading={<RarityIcon rarity={rarity} size={22} />}
            count={completion[goal]}
            totalCount={completion.cardCount}
            tint={RARITY_STYLES[rarity].color}
            onPress={() => onBrowse({rarities: [rarity], setCodes: set ? [set.code] : []})}
          />
        ))}
      </ListGroup>
      {isSheetOpen && (
        <OptionSheet
          title="Set"
          options={[
            {value: null, label: ALL_SETS_LABEL},
            ...catalog.sets.map(({code, name}) => ({value: code, label: name})),
          ]}
          value={setCode}
          onChange={setSetCode}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

export function CompletionLists(props: CompletionListsProps): ReactElement {
  const {catalog, counts, onBrowse} = props;
  const [goal, setGoal] = useState<Goal>('singleCount');
  return (
    <>
      <Section title="Completion by set">
        <SegmentedControl label="Goal" options={GOAL_OPTIONS} value={goal} onChange={setGoal} />
        <ListGroup>
          {catalog.sets.map(set => (
            <CompletionRow
              key={set.code}
              title={set.name}
              leading={<SetAvatar set={set} />}
              count={getCompletion(set.cards, counts)[goal]}
              totalCount={set.cards.length}
              onPress={() => onBrowse({setCodes: [set.code]})}
            />
          ))}
        </ListGroup>
      </Section>
      <RarityList {...props} goal={goal} />
    </>
  );
}
