import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Polygon, Rect} from 'react-native-svg';
import type {DieFaceCount} from '../../domain/tools/rolls';
import {FIXED_COLORS} from '../../theme/tokens';
import {AppText} from '../common/AppText';

/** The pips of each face, as cell indexes of a 3 × 3 grid. */
const PIP_CELLS = [[4], [2, 6], [2, 4, 6], [0, 2, 6, 8], [0, 2, 4, 6, 8], [0, 2, 3, 5, 6, 8]];
const PIP_SPACING = 21;

/** The front facet of an icosahedron and the nine around it, lit from the top left. */
const D20_FACETS = [
  {points: '50,19 81,70 19,70', shadeIndex: 1},
  {points: '50,1 7,25 50,19', shadeIndex: 0},
  {points: '50,1 93,25 50,19', shadeIndex: 1},
  {points: '7,25 50,19 19,70', shadeIndex: 2},
  {points: '93,25 50,19 81,70', shadeIndex: 3},
  {points: '7,25 7,75 19,70', shadeIndex: 3},
  {points: '93,25 93,75 81,70', shadeIndex: 4},
  {points: '19,70 81,70 50,99', shadeIndex: 3},
  {points: '7,75 19,70 50,99', shadeIndex: 4},
  {points: '93,75 81,70 50,99', shadeIndex: 4},
];
const BLUE_SHADES = ['#D5ECFF', '#9BD2FF', '#5AAEF2', '#2F83D0', '#1B5A9C'];
const GOLD_SHADES = ['#FFF3C4', '#FFDF7A', '#F0BC36', '#C9931A', '#93690C'];

interface FaceProps {
  value: number;
  size: number;
}

function D6Face({value, size}: FaceProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect x={6} y={10} width={88} height={86} rx={19} fill="#A9A291" />
      <Rect x={6} y={4} width={88} height={85} rx={19} fill="#E6E0D1" />
      <Rect x={10} y={7} width={80} height={78} rx={16} fill="#FFFCF4" />
      {PIP_CELLS[value - 1].map(cellIndex => (
        <Circle
          key={cellIndex}
          cx={50 + ((cellIndex % 3) - 1) * PIP_SPACING}
          cy={46 + (Math.floor(cellIndex / 3) - 1) * PIP_SPACING}
          r={value === 1 ? 12 : 7.5}
          fill={value === 1 ? '#D6333A' : FIXED_COLORS.nearBlack}
        />
      ))}
    </Svg>
  );
}

function D20Face({value, size}: FaceProps): ReactElement {
  const shades = value === 20 ? GOLD_SHADES : BLUE_SHADES;
  return (
    <View>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {D20_FACETS.map(({points, shadeIndex}) => (
          <Polygon
            key={points}
            points={points}
            fill={shades[shadeIndex]}
            stroke={shades[0]}
            strokeWidth={1.2}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <AppText
          variant="figure"
          allowFontScaling={false}
          style={{fontSize: size * 0.33, marginTop: size * 0.04, color: FIXED_COLORS.nearBlack}}>
          {value}
        </AppText>
      </View>
    </View>
  );
}

interface DieProps extends FaceProps {
  faceCount: DieFaceCount;
}

export function Die({faceCount, ...face}: DieProps): ReactElement {
  return faceCount === 6 ? <D6Face {...face} /> : <D20Face {...face} />;
}
