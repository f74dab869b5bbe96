import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import {
  VarietyPortrait,
  type PortraitProps,
} from '@/components/koi/VarietyPortrait';
import { getPublicImageSource } from '@/lib/api/images';
import type { Schemas } from '@/lib/api/types';

interface ListingPortraitProps extends Omit<PortraitProps, 'children'> {
  listing: Schemas['ListingSummary'];
}

/** The cover photo over the variety's artwork, which shows when there is none. */
export function ListingPortrait({
  listing,
  ...portrait
}: ListingPortraitProps) {
  return (
    <VarietyPortrait variety={listing.variety} {...portrait}>
      {listing.thumbnailUrl && (
        <Image
          source={getPublicImageSource(listing.thumbnailUrl)}
          alt=""
          accessible={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </VarietyPortrait>
  );
}
