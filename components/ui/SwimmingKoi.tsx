import { Image } from 'expo-image';
import { getKoiArtwork } from '@/lib/artwork/koiArtwork';

const ARTWORK_ASPECT_RATIO = 3 / 4;

interface SwimmingKoiProps {
  variety: string;
  /** Nose to tail, in points. */
  length: number;
  /** Clockwise from head up, in degrees. */
  heading: number;
  /** The position of the fish's centre in its parent. */
  left: `${number}%`;
  top: `${number}%`;
}

/** Decorative artwork, placed freely on a bowl or a header. */
export function SwimmingKoi({
  variety,
  length,
  heading,
  left,
  top,
}: SwimmingKoiProps) {
  const width = length * ARTWORK_ASPECT_RATIO;
  return (
    <Image
      source={getKoiArtwork(variety)}
      alt=""
      accessible={false}
      pointerEvents="none"
      style={{
        position: 'absolute',
        left,
        top,
        width,
        height: length,
        marginLeft: -width / 2,
        marginTop: -length / 2,
        transform: [{ rotate: `${heading}deg` }],
      }}
    />
  );
}
