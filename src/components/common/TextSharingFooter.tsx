import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTextSharing} from '../../hooks/useTextSharing';
import {Button} from './Button';
import {ScreenFooter} from './Screen';

interface TextSharingFooterProps {
  /** The title of the share sheet. */
  title: string;
  text: string;
}

export function TextSharingFooter({title, text}: TextSharingFooterProps): ReactElement {
  const {copyText, shareText} = useTextSharing();
  return (
    <ScreenFooter>
      <View className="flex-row gap-2">
        <Button
          label="Copy"
          icon="content-copy"
          variant="secondary"
          className="flex-1"
          onPress={() => copyText(text)}
        />
        <Button
          label="Share"
          icon="share-variant"
          className="flex-1"
          onPress={() => shareText(title, text)}
        />
      </View>
    </ScreenFooter>
  );
}
