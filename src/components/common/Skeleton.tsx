import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {type CSSAnimationProperties, useReducedMotion} from 'react-native-reanimated';
import {createRange} from '../../domain/common/lists';
import {ListGroup} from './ListGroup';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.45}},
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  label: string;
  /** Plain `bg-surfaceRaised` views in the shape of the content. */
  children: ReactNode;
}

export function Skeleton({label, children}: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={isMotionReduced ? undefined : PULSE_ANIMATION}>
      {children}
    </Animated.View>
  );
}

interface SkeletonListProps {
  label: string;
  rowCount?: number;
}

export function SkeletonList({label, rowCount = 4}: SkeletonListProps): ReactElement {
  return (
    <Skeleton label={label}>
      <ListGroup>
        {createRange(rowCount).map(index => (
          <View key={index} className="flex-row items-center gap-3 p-3">
            <View className="h-11 w-11 rounded-[10px] bg-surfaceRaised" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-1/2 rounded-full bg-surfaceRaised" />
              <View className="h-3 w-1/3 rounded-full bg-surfaceRaised" />
            </View>
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}
