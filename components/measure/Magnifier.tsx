import type { ComponentProps } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/lib/theme/tokens';
import { PhotoLayer } from './PhotoLayer';

const MAGNIFICATION = 3;

interface MagnifierProps extends ComponentProps<typeof PhotoLayer> {
  color: ColorToken;
  side: 'left' | 'right';
}

/** Shows the point that the finger covers, in a top corner of the canvas. */
export function Magnifier({ color, side, scale, ...photo }: MagnifierProps) {
  return (
    <View
      testID="magnifier"
      className={`pointer-events-none absolute top-3 h-28 w-28 items-center justify-center overflow-hidden rounded-full border-[3px] border-onHeader bg-header ${side === 'left' ? 'left-3' : 'right-3'}`}
    >
      <PhotoLayer {...photo} scale={scale * MAGNIFICATION} />
      <View className="absolute h-full w-px bg-onHeader" />
      <View className="absolute h-px w-full bg-onHeader" />
      <View className={`h-4 w-4 rounded-full border-2 border-${color}`} />
    </View>
  );
}
