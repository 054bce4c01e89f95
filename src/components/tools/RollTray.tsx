import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ThemeScope} from '../../context/ThemeContext';
import {createRange} from '../../domain/common/lists';
import {formatRoll, getRollOutcome, type DiceSpec} from '../../domain/tools/rolls';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import type {ToolResult} from '../../stores/toolsStore';
import {AppText} from '../common/AppText';
import {Gradient, type GradientStop} from '../common/Gradient';
import {Coin} from './Coin';
import {Die} from './Die';
import {RollingDie} from './RollingDie';

const TRAY_STOPS: GradientStop[] = [
  {offset: 0, color: '#1B4670'},
  {offset: 1, color: '#1D1438'},
];
const HORIZONTAL_PADDING = 12;
const DIE_GAP = 4;
const MAX_HEIGHT_SHARE = 0.52;

interface RollTrayProps {
  spec: DiceSpec;
  /** `null` shows the dice of `spec` before they are rolled. */
  result: ToolResult | null;
}

function TrayContent({spec, result, size}: RollTrayProps & {size: number}): ReactElement {
  const {diceCount, faceCount} = spec;
  if (result && 'face' in result) {
    return <Coin face={result.face} size={size} />;
  }
  return (
    <View className="flex-row" style={{gap: DIE_GAP, opacity: result ? 1 : 0.45}}>
      {createRange(diceCount).map(index =>
        result ? (
          <RollingDie key={index} index={index}>
            <Die faceCount={faceCount} value={result.values[index]} size={size} />
          </RollingDie>
        ) : (
          <Die key={index} faceCount={faceCount} value={faceCount - index - 1} size={size} />
        ),
      )}
    </View>
  );
}

/** Shows the latest roll or flip. It fills its parent. */
export function RollTray({spec, result}: RollTrayProps): ReactElement {
  const [traySize, handleLayout] = useLayoutSize();
  const itemCount = result?.roll.kind === 'coin' ? 1 : spec.diceCount;
  const itemSize =
    traySize &&
    Math.min(
      traySize.height * MAX_HEIGHT_SHARE,
      (traySize.width - 2 * HORIZONTAL_PADDING) / itemCount - DIE_GAP,
    );

  return (
    <ThemeScope scheme="dark" className="flex-1 overflow-hidden rounded-[22px]">
      <Gradient direction="diagonal" stops={TRAY_STOPS} />
      <View
        accessible
        role="img"
        aria-label={result ? `Result, ${formatRoll(result.roll)}` : 'Ready to roll'}
        onLayout={handleLayout}
        className="flex-1 items-center pb-2 pt-3">
        <View key={result?.roll.id} className="flex-1 justify-center">
          {itemSize !== null && <TrayContent spec={spec} result={result} size={itemSize} />}
        </View>
        <View className="h-12 flex-row items-center gap-2">
          {(!result || itemCount > 1) && (
            <AppText variant="overline">{result ? 'Total' : 'Ready to roll'}</AppText>
          )}
          {result && (
            <AppText variant="title" allowFontScaling={false} style={{fontSize: 40}}>
              {getRollOutcome(result.roll)}
            </AppText>
          )}
        </View>
      </View>
    </ThemeScope>
  );
}
