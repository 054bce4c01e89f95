import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../common/Button';
import {ListGroup} from '../common/ListGroup';
import {ListRow} from '../common/ListRow';
import {ScreenFooter, ScreenScrollView} from '../common/Screen';
import {Section, SectionHeader} from '../common/Section';
import {TextField} from '../common/TextField';
import {ImportError} from './ImportError';

const PLACEHOLDER = 'Paste or type a deck list, a deck code or a simulator line';

interface DeckTextFormProps {
  text: string;
  errorMessage: string | null;
  onChangeText: (text: string) => void;
  onPaste: () => void;
  onOpenFile: () => void;
  onPreview: () => void;
}

export function DeckTextForm({
  text,
  errorMessage,
  onChangeText,
  onPaste,
  onOpenFile,
  onPreview,
}: DeckTextFormProps): ReactElement {
  const hasText = text.trim() !== '';
  return (
    <>
      <ScreenScrollView>
        {errorMessage !== null && <ImportError message={errorMessage} />}
        <View className="-mt-1.5 grow">
          <SectionHeader
            title="Your deck"
            action={hasText ? {label: 'Clear', onPress: () => onChangeText('')} : undefined}
          />
          <TextField
            label="Deck list or code"
            isLabelHidden
            multiline
            value={text}
            placeholder={PLACEHOLDER}
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            onChangeText={onChangeText}
            className="grow"
            // With a height, the box fills the free space and scrolls its own text.
            style={{height: 128, flexGrow: 1}}
          />
        </View>
        {!hasText && (
          <Section title="What you can import">
            <ListGroup>
              <ListRow
                icon="format-list-numbered"
                title="Deck list"
                subtitle="From a deck site, an article or a chat, with or without headers"
              />
              <ListRow
                icon="barcode"
                title="Deck code"
                subtitle="On its own, or inside a message or a link"
              />
              <ListRow
                icon="table-furniture"
                title="Simulator line"
                subtitle="Card codes like OGN-245-1"
              />
            </ListGroup>
          </Section>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {hasText ? (
          <Button label="Preview" icon="eye" onPress={onPreview} />
        ) : (
          <View className="flex-row gap-2">
            <Button
              label="Open file"
              icon="file-document-outline"
              variant="secondary"
              className="flex-1"
              onPress={onOpenFile}
            />
            <Button label="Paste" icon="content-paste" className="flex-1" onPress={onPaste} />
          </View>
        )}
      </ScreenFooter>
    </>
  );
}
