import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {type Card, getCardCode} from '../../domain/cards/card';
import {AppText} from '../common/AppText';
import {ListGroup} from '../common/ListGroup';
import {Panel} from '../common/Panel';
import {CardBadges} from './CardBadges';
import {RarityIcon} from './RarityIcon';
import {RulesText} from './RulesText';

interface FactRowProps {
  label: string;
  value: string;
  icon?: ReactNode;
}

function FactRow({label, value, icon}: FactRowProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className="min-h-11 flex-row items-center gap-1.5 px-3 py-2">
      <AppText color="textMuted" className="grow pr-3">
        {label}
      </AppText>
      {icon}
      <AppText variant="label" className="shrink text-right">
        {value}
      </AppText>
    </View>
  );
}

interface CardFactsProps {
  card: Card;
}

/** Everything that is printed on a card. */
export function CardFacts({card}: CardFactsProps): ReactElement {
  const stats = Object.entries({Cost: card.cost, Power: card.power, Might: card.might}).filter(
    ([, value]) => typeof value === 'number',
  );
  return (
    <>
      <View className="gap-1.5">
        <AppText role="heading" variant="figureLarge">
          {card.name}
        </AppText>
        <CardBadges card={card} />
      </View>
      {stats.length > 0 && (
        <View className="flex-row gap-2">
          {stats.map(([label, value]) => (
            <View
              key={label}
              accessible
              aria-label={`${label}: ${value}`}
              className="min-h-11 flex-1 flex-row items-center justify-between rounded-xl bg-surface px-3">
              <AppText variant="caption" color="textMuted">
                {label}
              </AppText>
              <AppText variant="figure">{value}</AppText>
            </View>
          ))}
        </View>
      )}
      {card.text.trim() !== '' && (
        <Panel>
          <RulesText text={card.text} />
        </Panel>
      )}
      <ListGroup>
        <FactRow label="Set" value={card.setName ?? card.setCode} />
        <FactRow label="Number" value={getCardCode(card)} />
        <FactRow label="Rarity" value={card.rarity} icon={<RarityIcon rarity={card.rarity} />} />
        {card.tags?.length ? <FactRow label="Tags" value={card.tags.join(', ')} /> : null}
        {card.artist ? <FactRow label="Artist" value={card.artist} /> : null}
      </ListGroup>
    </>
  );
}
