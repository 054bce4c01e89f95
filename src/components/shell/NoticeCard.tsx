import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import type {Notice} from '../../context/NoticeContext';
import {ThemeScope} from '../../context/ThemeContext';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';

const KIND_ICONS = {
  info: {name: 'information', color: 'primary'},
  success: {name: 'check-circle', color: 'success'},
  error: {name: 'alert-circle', color: 'error'},
} as const;

interface NoticeCardProps {
  notice: Notice;
  onClose: () => void;
}

export function NoticeCard({notice, onClose}: NoticeCardProps): ReactElement {
  const {message, kind = 'info', action, rotation = 0} = notice;
  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={{maxWidth: '100%', pointerEvents: action ? 'auto' : 'none'}}>
      <ThemeScope scheme="dark">
        <View
          role="alert"
          className="min-h-12 max-w-[420px] flex-row items-center gap-2.5 rounded-xl border border-white/20 bg-surfaceRaised pl-3.5 pr-1"
          style={{transform: [{rotate: `${rotation}deg`}]}}>
          <Icon {...KIND_ICONS[kind]} size={20} />
          <AppText variant="label" className="shrink py-3 pr-3">
            {message}
          </AppText>
          {action && (
            <Button
              label={action.label}
              variant="text"
              isCompact
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          )}
        </View>
      </ThemeScope>
    </Animated.View>
  );
}
