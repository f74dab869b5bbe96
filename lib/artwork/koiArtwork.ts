import type { ImageRequireSource } from 'react-native';
import { getVariety, type VarietyId } from '@/lib/rules/varieties';

const ARTWORK: Record<VarietyId, ImageRequireSource> = {
  kohaku: require('@/assets/koi/kohaku.webp'),
  taishoSanke: require('@/assets/koi/taishoSanke.webp'),
  showa: require('@/assets/koi/showa.webp'),
  tancho: require('@/assets/koi/tancho.webp'),
  tanchoSanke: require('@/assets/koi/tanchoSanke.webp'),
  tanchoShowa: require('@/assets/koi/tanchoShowa.webp'),
  shiroUtsuri: require('@/assets/koi/shiroUtsuri.webp'),
  hiUtsuri: require('@/assets/koi/hiUtsuri.webp'),
  kiUtsuri: require('@/assets/koi/kiUtsuri.webp'),
  shiroBekko: require('@/assets/koi/shiroBekko.webp'),
  akaBekko: require('@/assets/koi/akaBekko.webp'),
  kiBekko: require('@/assets/koi/kiBekko.webp'),
  asagi: require('@/assets/koi/asagi.webp'),
  shusui: require('@/assets/koi/shusui.webp'),
  aiGoromo: require('@/assets/koi/aiGoromo.webp'),
  budoGoromo: require('@/assets/koi/budoGoromo.webp'),
  goshiki: require('@/assets/koi/goshiki.webp'),
  yamabukiOgon: require('@/assets/koi/yamabukiOgon.webp'),
  platinumOgon: require('@/assets/koi/platinumOgon.webp'),
  orenjiOgon: require('@/assets/koi/orenjiOgon.webp'),
  kinMatsuba: require('@/assets/koi/kinMatsuba.webp'),
  ginMatsuba: require('@/assets/koi/ginMatsuba.webp'),
  kujaku: require('@/assets/koi/kujaku.webp'),
  hariwake: require('@/assets/koi/hariwake.webp'),
  kikusui: require('@/assets/koi/kikusui.webp'),
  yamatonishiki: require('@/assets/koi/yamatonishiki.webp'),
  kikokuryu: require('@/assets/koi/kikokuryu.webp'),
  kinShowa: require('@/assets/koi/kinShowa.webp'),
  kinKiUtsuri: require('@/assets/koi/kinKiUtsuri.webp'),
  chagoi: require('@/assets/koi/chagoi.webp'),
  soragoi: require('@/assets/koi/soragoi.webp'),
  ochibaShigure: require('@/assets/koi/ochibaShigure.webp'),
  karashigoi: require('@/assets/koi/karashigoi.webp'),
  kigoi: require('@/assets/koi/kigoi.webp'),
  benigoi: require('@/assets/koi/benigoi.webp'),
  shiroMuji: require('@/assets/koi/shiroMuji.webp'),
  karasugoi: require('@/assets/koi/karasugoi.webp'),
  kumonryu: require('@/assets/koi/kumonryu.webp'),
  beniKumonryu: require('@/assets/koi/beniKumonryu.webp'),
  midorigoi: require('@/assets/koi/midorigoi.webp'),
  other: require('@/assets/koi/other.webp'),
};

/** Returns a transparent 600 x 800 portrait, head up; that of `other` for an unknown `varietyId`. */
export function getKoiArtwork(varietyId: string): ImageRequireSource {
  return ARTWORK[getVariety(varietyId).id];
}
