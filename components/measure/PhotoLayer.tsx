import { Image, type ImageSource } from 'expo-image';
import { View } from 'react-native';
import type { Point, Size } from '@/lib/rules/photoMeasure';

/** The image is laid out at this width and then scaled, so zooming needs no new layout. */
const LAYOUT_WIDTH = 512;

interface PhotoLayerProps {
  source: ImageSource;
  image: Size;
  /** The image pixel to show at the centre of the parent. */
  center: Point;
  /** Points per image pixel. */
  scale: number;
}

export function PhotoLayer({ source, image, center, scale }: PhotoLayerProps) {
  const layoutScale = LAYOUT_WIDTH / image.width;
  const height = image.height * layoutScale;
  return (
    <View
      className="pointer-events-none absolute left-1/2 top-1/2"
      style={{
        width: LAYOUT_WIDTH,
        height,
        marginLeft: -LAYOUT_WIDTH / 2,
        marginTop: -height / 2,
        transform: [
          { translateX: (image.width / 2 - center.x) * scale },
          { translateY: (image.height / 2 - center.y) * scale },
          { scale: scale / layoutScale },
        ],
      }}
    >
      <Image
        source={source}
        alt=""
        accessible={false}
        allowDownscaling={false}
        contentFit="fill"
        style={{ flex: 1 }}
      />
    </View>
  );
}
