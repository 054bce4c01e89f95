import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ScoreInput} from '../../domain/games/scoring';
import {POINT_STYLES} from '../../theme/domains';
import {FIXED_COLORS} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {memoByContent} from '../common/memoByContent';
import {type FrameMetrics, MIN_TOUCH_SIZE} from './frameMetrics';

const MIN_INLINE_LABEL_WIDTH = 96;
const MIN_STACKED_LABEL_WIDTH = 52;
const MANUAL_WIDTH_SHARE = 0.15;

const MANUAL_DELTA_LABELS = {manualMinus: '−1', manualPlus: '+1'};

interface ScoreButtonsProps {
  seat: number;
  sideName: string;
  metrics: FrameMetrics;
  onScore: (input: ScoreInput) => void;
}

function ScoreButtonsView({seat, sideName, metrics, onScore}: ScoreButtonsProps): ReactElement {
  const {shape, scale, gap, buttonHeight, buttonsWidth} = metrics;
  const isGrid = shape === 'wide' || shape === 'narrow';
  const halfWidth = (buttonsWidth - gap) / 2;
  const manualWidth = isGrid
    ? halfWidth
    : Math.max(MIN_TOUCH_SIZE, buttonsWidth * MANUAL_WIDTH_SHARE);
  const pointWidth = isGrid ? halfWidth : halfWidth - manualWidth - gap;
  const isLabelInline = pointWidth >= MIN_INLINE_LABEL_WIDTH;
  // In a grid, the rarely used manual row gives some of its height to Conquer and Hold.
  const manualHeight = isGrid ? Math.max(MIN_TOUCH_SIZE, buttonHeight * 0.7) : buttonHeight;
  const pointHeight = 2 * buttonHeight - manualHeight;
  const borderRadius = 14 * scale;

  function renderPointButton(kind: 'conquer' | 'hold'): ReactElement {
    const {label, color, icon} = POINT_STYLES[kind];
    const inlineFontSize = Math.min(19 * scale, pointWidth * 0.16);
    return (
      <Touchable
        aria-label={`${label} for ${sideName}`}
        onPress={() => onScore({seat, kind})}
        className={`items-center justify-center ${isLabelInline ? 'flex-row gap-1.5' : ''}`}
        style={{width: pointWidth, height: pointHeight, borderRadius, backgroundColor: color}}>
        <Icon
          name={icon}
          size={isLabelInline ? inlineFontSize * 1.25 : 22}
          tint={FIXED_COLORS.nearBlack}
        />
        {pointWidth >= MIN_STACKED_LABEL_WIDTH && (
          <AppText
            variant="bodyStrong"
            allowFontScaling={false}
            style={{fontSize: isLabelInline ? inlineFontSize : 12, color: FIXED_COLORS.nearBlack}}>
            {label}
          </AppText>
        )}
      </Touchable>
    );
  }

  function renderManualButton(kind: keyof typeof MANUAL_DELTA_LABELS): ReactElement {
    const deltaLabel = MANUAL_DELTA_LABELS[kind];
    return (
      <Touchable
        aria-label={`Manual ${deltaLabel} for ${sideName}`}
        onPress={() => onScore({seat, kind})}
        className="items-center justify-center bg-[#2F2F31E6]"
        style={{width: manualWidth, height: manualHeight, borderRadius}}>
        <AppText variant="figure" allowFontScaling={false} style={{fontSize: 20 * scale}}>
          {deltaLabel}
        </AppText>
        <AppText variant="small" color="textMuted" allowFontScaling={false} className="-mt-0.5">
          Manual
        </AppText>
      </Touchable>
    );
  }

  return isGrid ? (
    <View style={{gap}}>
      <View className="flex-row" style={{gap}}>
        {renderPointButton('conquer')}
        {renderPointButton('hold')}
      </View>
      <View className="flex-row" style={{gap}}>
        {renderManualButton('manualMinus')}
        {renderManualButton('manualPlus')}
      </View>
    </View>
  ) : (
    <View className="flex-row" style={{gap}}>
      {renderManualButton('manualMinus')}
      {renderPointButton('conquer')}
      {renderPointButton('hold')}
      {renderManualButton('manualPlus')}
    </View>
  );
}

export const ScoreButtons = memoByContent(ScoreButtonsView);
