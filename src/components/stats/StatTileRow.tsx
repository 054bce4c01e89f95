import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useContentColumn} from '../../hooks/useContentColumn';
import {StatTile} from '../common/StatTile';
import {getFigureSize} from './figureSize';

const MAX_VALUE_SIZE = 30;
/** A tile's padding and its share of the gaps. */
const TILE_INSET = 32;

interface StatTileRowProps {
  tiles: readonly {label: string; value: string}[];
}

/** Tiles whose values share the largest font size at which the longest one fits. */
export function StatTileRow({tiles}: StatTileRowProps): ReactElement {
  const valueWidth = useContentColumn().width / tiles.length - TILE_INSET;
  const valueSize = Math.min(
    ...tiles.map(({value}) => getFigureSize(value, valueWidth, MAX_VALUE_SIZE)),
  );
  return (
    <View className="flex-row gap-2">
      {tiles.map(tile => (
        <StatTile key={tile.label} {...tile} valueSize={valueSize} />
      ))}
    </View>
  );
}
