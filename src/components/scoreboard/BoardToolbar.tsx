import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ToolbarPosition} from '../../domain/games/boardLayout';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {IconName} from '../../theme/icons';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {memoByContent} from '../common/memoByContent';
import {ToolbarClock, type ToolbarClockProps} from './ToolbarClock';
import {MAX_LABEL_FONT_SCALE} from './frameMetrics';
import type {BoardActions} from './useBoardActions';

const SHAPE_CLASSES = {
  row: 'flex-row items-center',
  column: 'items-stretch',
  quadrant: 'items-center justify-evenly rounded-[22px] bg-background px-2',
};

interface ToolbarButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
}

function ToolbarButton({label, icon, onPress, isDisabled}: ToolbarButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-11 min-w-11 grow items-center justify-center">
      <Icon name={icon} size={24} />
      <AppText
        variant="small"
        color="textMuted"
        numberOfLines={1}
        testID="board-label"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface BoardToolbarProps extends ToolbarPosition, Omit<ToolbarClockProps, 'onPress'> {
  canUndo: boolean;
  actions: BoardActions;
}

function BoardToolbarView({
  bounds,
  canUndo,
  actions,
  ...clockProps
}: BoardToolbarProps): ReactElement {
  const {shape, isTimeUp} = clockProps;
  const navigation = useAppNavigation();
  const leadingButtons = (
    <>
      <ToolbarButton
        label="Home"
        icon="chevron-left"
        onPress={() => navigation.popTo('Tabs', {screen: 'Play'})}
      />
      <ToolbarButton label="Undo" icon="undo" isDisabled={!canUndo} onPress={actions.undoScore} />
    </>
  );
  const trailingButtons = (
    <>
      <ToolbarButton
        label="Tools"
        icon="dice-multiple"
        onPress={() => actions.openPrompt({kind: 'tools'})}
      />
      <ToolbarButton
        label="End game"
        icon="flag-checkered"
        onPress={() => actions.openPrompt({kind: 'endGame'})}
      />
    </>
  );
  const clock = (
    <ToolbarClock
      {...clockProps}
      onPress={() => actions.openPrompt({kind: isTimeUp ? 'time' : 'options'})}
    />
  );
  const groupClass = shape === 'row' ? 'flex-1 flex-row' : 'flex-1';

  return (
    <View role="toolbar" className={`absolute ${SHAPE_CLASSES[shape]}`} style={bounds}>
      {shape === 'quadrant' ? (
        <>
          {clock}
          <View className="w-full flex-row">
            {leadingButtons}
            {trailingButtons}
          </View>
        </>
      ) : (
        <>
          <View className={groupClass}>{leadingButtons}</View>
          {clock}
          <View className={groupClass}>{trailingButtons}</View>
        </>
      )}
    </View>
  );
}

export const BoardToolbar = memoByContent(BoardToolbarView);
