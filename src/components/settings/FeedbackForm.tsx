import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useServices, useStores} from '../../context/AppContext';
import {countCharacters} from '../../domain/common/text';
import {
  type Feedback,
  getMessageError,
  MAX_MESSAGE_LENGTH,
  normalizeMessage,
} from '../../domain/feedback/feedback';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {DiscardGuard} from '../common/DiscardGuard';
import {ScreenFooter, ScreenScrollView} from '../common/Screen';
import {SegmentedControl} from '../common/SegmentedControl';
import {TextField} from '../common/TextField';

const CATEGORY_OPTIONS = [
  {value: 'bug', label: 'Bug'},
  {value: 'idea', label: 'Idea'},
] as const;

const PLACEHOLDERS = {
  bug: 'What happened, and what did you expect?',
  idea: 'What would make Runetally better?',
};

interface FeedbackFormProps {
  /** Scrolls below the form. */
  children: ReactNode;
}

/** Send is in the footer, where the keyboard cannot cover it. */
export function FeedbackForm({children}: FeedbackFormProps): ReactElement {
  const {appVersion} = useServices();
  const {submitFeedback} = useStores().feedback;
  const [category, setCategory] = useState<Feedback['category']>('bug');
  const [text, setText] = useState('');
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const isSubmitted = useRef(false);

  const message = normalizeMessage(text);
  const characterCount = countCharacters(message);
  const error = getMessageError(message);

  function handleTextChange(changedText: string): void {
    isSubmitted.current = false;
    setText(changedText);
  }

  function handleSend(): void {
    if (isSubmitted.current) {
      return;
    }
    setIsErrorVisible(error !== null);
    if (error === null) {
      isSubmitted.current = true;
      void submitFeedback({category, message});
      setText('');
      Keyboard.dismiss();
    }
  }

  return (
    <>
      <ScreenScrollView>
        <SegmentedControl
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
        <TextField
          label="Message"
          placeholder={PLACEHOLDERS[category]}
          multiline
          value={text}
          onChangeText={handleTextChange}
          error={isErrorVisible || characterCount > MAX_MESSAGE_LENGTH ? error : null}
          hint={`${characterCount}/${MAX_MESSAGE_LENGTH}`}
          style={{maxHeight: 160}}
        />
        <AppText variant="caption" color="textMuted">
          Only your message and the app version ({appVersion}) are sent. Without a connection, it
          waits here and goes out by itself later.
        </AppText>
        {children}
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Send" icon="send" onPress={handleSend} />
      </ScreenFooter>
      <DiscardGuard
        hasChanges={message !== ''}
        title="Discard your message?"
        message="It has not been sent."
      />
    </>
  );
}
