import {useState, type ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useStores} from '../../context/AppContext';
import {
  formatDiceSpec,
  formatRoll,
  getLastDiceSpec,
  MAX_DICE_COUNT,
  type DiceSpec,
} from '../../domain/tools/rolls';
import {useHaptics} from '../../hooks/useHaptics';
import {useStoredRecords} from '../../hooks/useStoredRecords';
import type {ToolResult} from '../../stores/toolsStore';
import {Button} from '../common/Button';
import {SegmentedControl} from '../common/SegmentedControl';
import {Sheet} from '../common/Sheet';
import {Stepper} from '../common/Stepper';
import {RecentRolls} from './RecentRolls';
import {RollTray} from './RollTray';

const DIE_OPTIONS = [
  {value: 6, label: 'd6'},
  {value: 20, label: 'd20'},
] as const;

const MIN_STACKED_HEIGHT = 500;
const MAX_TRAY_HEIGHT = 210;
const TRAY_HEIGHT_SHARE = 0.25;

function ToolsContent(): ReactElement {
  const {tools} = useStores();
  const triggerHaptic = useHaptics();
  const {height} = useSafeAreaFrame();
  const rolls = useStoredRecords('rolls') ?? [];
  const [chosenSpec, setChosenSpec] = useState<DiceSpec | null>(null);
  const [result, setResult] = useState<ToolResult | null>(null);
  const spec = chosenSpec ?? getLastDiceSpec(rolls);
  const isStacked = height >= MIN_STACKED_HEIGHT;

  function changeSpec(changes: Partial<DiceSpec>): void {
    setChosenSpec({...spec, ...changes});
    setResult(null);
  }

  function showResult(nextResult: ToolResult): void {
    setChosenSpec(spec);
    setResult(nextResult);
    triggerHaptic('tap');
    AccessibilityInfo.announceForAccessibility(formatRoll(nextResult.roll));
  }

  return (
    <>
      <View className={`gap-3 ${isStacked ? '' : 'flex-row'}`}>
        <View
          style={
            isStacked ? {height: Math.min(MAX_TRAY_HEIGHT, height * TRAY_HEIGHT_SHARE)} : {flex: 1}
          }>
          <RollTray spec={spec} result={result} />
        </View>
        <View className={`gap-2 ${isStacked ? '' : 'w-60'}`}>
          <View className="flex-row gap-2">
            <View className="flex-1">
              <Stepper
                label="dice"
                value={spec.diceCount}
                min={1}
                max={MAX_DICE_COUNT}
                onChange={diceCount => changeSpec({diceCount})}
              />
            </View>
            <View className="flex-1">
              <SegmentedControl
                label="Die type"
                options={DIE_OPTIONS}
                value={spec.faceCount}
                onChange={faceCount => changeSpec({faceCount})}
              />
            </View>
          </View>
          <View className={`gap-2 ${isStacked ? 'flex-row' : ''}`}>
            <View className={isStacked ? 'flex-1' : ''}>
              <Button
                label={`Roll ${formatDiceSpec(spec)}`}
                icon="dice-multiple"
                onPress={() => showResult(tools.rollDice(spec))}
              />
            </View>
            <View className={isStacked ? 'flex-1' : ''}>
              <Button
                label="Flip coin"
                icon="circle-multiple"
                variant="secondary"
                onPress={() => showResult(tools.flipCoin())}
              />
            </View>
          </View>
        </View>
      </View>
      <RecentRolls rolls={rolls} rowCount={isStacked ? 2 : 1} />
    </>
  );
}

interface ToolsSheetProps {
  onClose: () => void;
}

export function ToolsSheet({onClose}: ToolsSheetProps): ReactElement {
  return (
    <Sheet title="Tools" onClose={onClose}>
      <ToolsContent />
    </Sheet>
  );
}
