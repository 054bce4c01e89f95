import type {ReactElement} from 'react';
import {ListGroup} from '../../components/common/ListGroup';
import {Screen} from '../../components/common/Screen';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {Section} from '../../components/common/Section';
import {FeedbackForm} from '../../components/settings/FeedbackForm';
import {FeedbackItem} from '../../components/settings/FeedbackItem';
import {useStoredRecords} from '../../hooks/useStoredRecords';

export function FeedbackScreen(): ReactElement {
  const items = useStoredRecords('feedback') ?? [];
  return (
    <Screen edges={['top']}>
      <ScreenHeader title="Feedback" />
      <FeedbackForm>
        {items.length > 0 && (
          <Section title="Your feedback">
            <ListGroup>
              {[...items].reverse().map(item => (
                <FeedbackItem key={item.id} item={item} />
              ))}
            </ListGroup>
          </Section>
        )}
      </FeedbackForm>
    </Screen>
  );
}
