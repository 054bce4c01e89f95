import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useStores} from '../../context/AppContext';
import {formatDate} from '../../domain/common/dates';
import type {Feedback} from '../../domain/feedback/feedback';
import {AppText} from '../common/AppText';
import {Badge, type BadgeProps} from '../common/Badge';
import {Button} from '../common/Button';

const STATUS_BADGES: Record<Feedback['status'], BadgeProps> = {
  queued: {label: 'Queued', tone: 'primary', icon: 'clock-outline'},
  sent: {label: 'Sent', tone: 'success', icon: 'check'},
  failed: {label: 'Failed', tone: 'error', icon: 'alert-circle'},
};

interface FeedbackItemProps {
  item: Feedback;
}

export function FeedbackItem({item}: FeedbackItemProps): ReactElement {
  const {resendFeedback} = useStores().feedback;
  const [isSending, setIsSending] = useState(false);

  async function resendItem(): Promise<void> {
    setIsSending(true);
    await resendFeedback(item.id);
    setIsSending(false);
  }

  return (
    <View className="gap-2 p-3">
      <View className="flex-row items-center justify-between gap-2" aria-live="polite">
        <AppText variant="captionStrong" color="textMuted" className="shrink">
          {item.category === 'bug' ? 'Bug' : 'Idea'} · {formatDate(item.createdAt)}
        </AppText>
        <Badge {...STATUS_BADGES[item.status]} />
      </View>
      <AppText selectable numberOfLines={item.status === 'sent' ? 3 : undefined}>
        {item.message}
      </AppText>
      {item.status !== 'sent' && (
        <Button
          label={item.status === 'failed' ? 'Send again' : 'Try now'}
          variant="secondary"
          icon="refresh"
          isCompact
          isBusy={isSending}
          onPress={resendItem}
        />
      )}
    </View>
  );
}
