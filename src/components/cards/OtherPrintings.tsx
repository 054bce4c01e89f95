import type {ReactElement} from 'react';
import {View} from 'react-native';
import {type Card, getCardCode} from '../../domain/cards/card';
import {type Catalog, getPrintings} from '../../domain/cards/catalog';
import {Avatar} from '../common/Avatar';
import {ListGroup} from '../common/ListGroup';
import {ROW_CLASS, RowContent} from '../common/ListRow';
import {Section} from '../common/Section';
import {Touchable} from '../common/Touchable';
import {OwnedStepper} from './OwnedStepper';

interface OtherPrintingsProps {
  catalog: Catalog;
  card: Card;
  onSelect: (printing: Card) => void;
}

export function OtherPrintings({
  catalog,
  card,
  onSelect,
}: OtherPrintingsProps): ReactElement | null {
  const printings = getPrintings(catalog, card).filter(printing => printing.id !== card.id);
  if (printings.length === 0) {
    return null;
  }
  return (
    <Section title="Other printings">
      <ListGroup>
        {printings.map(printing => (
          <View key={printing.id} className="flex-row items-center pr-3">
            <Touchable
              aria-label={`Show ${getCardCode(printing)}`}
              onPress={() => onSelect(printing)}
              className={`flex-1 ${ROW_CLASS}`}>
              <RowContent
                leading={<Avatar card={printing} name={printing.name} />}
                title={getCardCode(printing)}
                subtitle={`${printing.setName ?? printing.setCode} · ${printing.rarity}`}
              />
            </Touchable>
            <OwnedStepper card={printing} label={`copies of ${getCardCode(printing)}`} />
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}
