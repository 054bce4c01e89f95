import {type ReactElement, useState} from 'react';
import {CARD_RARITIES} from '../../domain/cards/card';
import type {CardFilters} from '../../domain/cards/cardFilters';
import type {Catalog} from '../../domain/cards/catalog';
import {getCompletion, getCompletionByRarity} from '../../domain/collection/completion';
import type {OwnedCounts} from '../../domain/collection/owned';
import {RARITY_STYLES} from '../../theme/rarities';
import {RarityIcon} from '../cards/RarityIcon';
import {AppText} from '../common/AppText';
import {ListGroup} from '../common/ListGroup';
import {OptionSheet} from '../common/OptionSheet';
import {Section} from '../common/Section';
import {SegmentedControl} from '../common/SegmentedControl';
import {SwitchRow} from '../common/SwitchRow';
import {CompletionRow} from './CompletionRow';
import {SetAvatar} from './SetAvatar';

const GOAL_OPTIONS = [
  {value: 'singleCount', label: 'Singles'},
  {value: 'playsetCount', label: 'Playsets'},
] as const;
const ALL_SETS_LABEL = 'All sets';
const BASE_RARITIES = CARD_RARITIES.filter(rarity => rarity !== 'Showcase');

export interface CompletionOptions {
  goal: (typeof GOAL_OPTIONS)[number]['value'];
  includesShowcase: boolean;
}

export interface CompletionListsProps {
  catalog: Catalog;
  counts: OwnedCounts;
  options: CompletionOptions;
  onChangeOptions: (options: CompletionOptions) => void;
  onBrowse: (filters: Partial<CardFilters>) => void;
}

function RarityList({catalog, counts, options, onBrowse}: CompletionListsProps): ReactElement {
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
            count={completion[options.goal]}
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

function SetList({
  catalog,
  counts,
  options,
  onChangeOptions,
  onBrowse,
}: CompletionListsProps): ReactElement {
  const {goal, includesShowcase} = options;
  return (
    <Section title="Completion by set">
      <SegmentedControl
        label="Goal"
        options={GOAL_OPTIONS}
        value={goal}
        onChange={newGoal => onChangeOptions({...options, goal: newGoal})}
      />
      {goal === 'playsetCount' && (
        <AppText variant="caption" color="textMuted">
          A playset is 3 copies: 1 of a Legend, battlefield or Unique card, and 12 of a rune.
        </AppText>
      )}
      <ListGroup>
        {catalog.sets.map(set => {
          const cards = set.cards.filter(card => includesShowcase || card.rarity !== 'Showcase');
          return (
            cards.length > 0 && (
              <CompletionRow
                key={set.code}
                title={set.name}
                leading={<SetAvatar set={set} />}
                count={getCompletion(cards, counts)[goal]}
                totalCount={cards.length}
                onPress={() =>
                  onBrowse({setCodes: [set.code], rarities: includesShowcase ? [] : BASE_RARITIES})
                }
              />
            )
          );
        })}
        <SwitchRow
          title="Count Showcase cards"
          subtitle="Alternate art and signed printings"
          isOn={includesShowcase}
          onChange={isOn => onChangeOptions({...options, includesShowcase: isOn})}
        />
      </ListGroup>
    </Section>
  );
}

export function CompletionLists(props: CompletionListsProps): ReactElement {
  return (
    <>
      <SetList {...props} />
      <RarityList {...props} />
    </>
  );
}
