import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {DeckStep} from '../../domain/decks/steps';
import type {DeckViolation} from '../../domain/decks/validation/validateDeck';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {ListGroup} from '../common/ListGroup';
import {Touchable} from '../common/Touchable';

const ROW_CLASS = 'min-h-12 flex-row items-center gap-2.5 px-3 py-2';

interface ViolationListProps {
  violations: readonly DeckViolation[];
  /** Makes each row a button that leads to the step that fixes it. */
  onOpenStep?: (step: DeckStep) => void;
  /** Offered below a violation that the Tournament format does not have. */
  onUseTournament?: () => void;
}

export function ViolationList({
  violations,
  onOpenStep,
  onUseTournament,
}: ViolationListProps): ReactElement {
  return (
    <ListGroup>
      {violations.map(({message, step, isAllowedInTournament}) => {
        const content = (
          <>
            <Icon name="alert-circle" size={20} color="error" />
            <AppText variant="label" className="flex-1">
              {message}
            </AppText>
          </>
        );
        return (
          <View key={message}>
            {onOpenStep ? (
              <Touchable
                aria-label={message}
                onPress={() => onOpenStep(step)}
                className={ROW_CLASS}>
                {content}
                <Icon name="chevron-right" color="textMuted" />
              </Touchable>
            ) : (
              <View className={ROW_CLASS}>{content}</View>
            )}
            {isAllowedInTournament && onUseTournament && (
              <Button
                label="Use Tournament rules"
                variant="secondary"
                isCompact
                onPress={onUseTournament}
                className="mx-3 mb-3"
              />
            )}
          </View>
        );
      })}
    </ListGroup>
  );
}
