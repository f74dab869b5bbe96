import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Bowl } from '@/components/ui/Bowl';
import { Ripples } from '@/components/ui/Ripples';
import { getKoiArtwork } from '@/lib/artwork/koiArtwork';

const POSES = {
  upright: {
    size: { height: '108%' },
    rotate: '24deg',
    ripplesLeft: 70,
    ripplesTop: 12,
  },
  wide: {
    size: { width: '92%' },
    rotate: '74deg',
    ripplesLeft: 88,
    ripplesTop: 38,
  },
} as const;

export interface PortraitProps {
  /** Sets the size and the corners. */
  className: string;
  /** `wide` suits a frame at least 1.4 times as wide as it is high. */
  pose?: keyof typeof POSES;
  isMirrored?: boolean;
  hasRipples?: boolean;
  /** Labels over the picture. */
  children?: ReactNode;
}

/** The drawn portrait of `variety` on the blue of a show bowl. */
export function VarietyPortrait({
  variety,
  className,
  pose = 'upright',
  isMirrored,
  hasRipples,
  children,
}: PortraitProps & { variety: string }) {
  const { size, rotate, ripplesLeft, ripplesTop } = POSES[pose];
  return (
    <Bowl className={`items-center justify-center ${className}`}>
      {hasRipples && (
        <Ripples
          left={`${isMirrored ? 100 - ripplesLeft : ripplesLeft}%`}
          top={`${ripplesTop}%`}
        />
      )}
      <Image
        source={getKoiArtwork(variety)}
        alt=""
        accessible={false}
        contentFit="contain"
        style={{
          ...size,
          position: 'absolute',
          aspectRatio: 1,
          transform: [{ scaleX: isMirrored ? -1 : 1 }, { rotate }],
        }}
      />
      {children}
    </Bowl>
  );
}
