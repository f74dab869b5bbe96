/** Each variety's colours and pattern layers. A `shape` is an id in koi-shapes.svg. */

export interface Layer {
  shape: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
  /** Restricts the layer to the area of this shape. */
  clipShape?: string;
}

export interface Skin {
  head: string;
  tail: string;
  fin: string;
  shade: string;
  /** White fins are translucent; pigmented fins are nearly opaque. */
  hasTranslucentFins?: boolean;
}

export interface Portrait {
  skin: Skin;
  /** Body layers, bottom first. */
  layers: Layer[];
  finLayers?: Layer[];
  isMetallic?: boolean;
}

function createSkin(head: string, tail: string, fin: string, shade: string) {
  return { head, tail, fin, shade };
}

function createPaleSkin(head: string, tail: string): Skin {
  const skin = createSkin(head, tail, '#FFFFFF', '#27435F');
  return { ...skin, hasTranslucentFins: true };
}

function fillShape(shape: string, fill: string, opacity = 1): Layer {
  return { shape, fill, opacity };
}

function strokeScales(stroke: string, opacity: number, width = 0.8): Layer {
  return { shape: 'scales', stroke, opacity, strokeWidth: width };
}

function fillMirrorScales(fill: string, stroke: string): Layer {
  return { shape: 'mirror-scales', fill, stroke, strokeWidth: 0.5 };
}

const HI = '#E63716';
const ORANGE = '#F5791D';
const SUMI = '#15181F';

const WHITE = createPaleSkin('#FFFDF8', '#F5F4F0');
const PALE_BLUE = createPaleSkin('#E7EEF2', '#DCE6EC');
const PLATINUM = createSkin('#FFFFFF', '#E6ECF2', '#F6F9FC', '#4A607C');
const GOLD = createSkin('#FFDF62', '#F3B91F', '#FFD95E', '#9A5A00');
const RED = createSkin('#F04A1C', '#D92A12', '#EE5A2C', '#5E0F04');
const YELLOW = createSkin('#FBE14F', '#F2CB2C', '#FAE472', '#7C6200');
const GREY = createSkin('#B4BFC7', '#8C9AA6', '#B3BFC9', '#1F2F3F');

const FAINT_SCALES = strokeScales('#5B4A4A', 0.13, 0.6);
const MOTOGURO = [fillShape('fin-bases', SUMI)];
const TEJIMA = [
  { shape: 'fin-stripes', stroke: SUMI, strokeWidth: 1.8, opacity: 0.8 },
];
const ASAGI_FINS = [fillShape('fin-bases', '#E5602B')];
const TANCHO_SPOT = fillShape('tancho-spot', HI);
const BEKKO_LAYERS = [fillShape('bekko-sumi', SUMI), FAINT_SCALES];
const UTSURI_LAYERS = [fillShape('utsuri-sumi', SUMI), FAINT_SCALES];
const BAND_LAYERS = [fillShape('band-sumi', SUMI), FAINT_SCALES];
const SANKE_SUMI = fillShape('sanke-sumi', SUMI);
const CLOUD_SUMI = fillShape('cloud-sumi', SUMI);
const SILVER_SCALES = strokeScales('#6B7C90', 0.36);
const PALE_MIRROR_SCALES = fillMirrorScales('#FFFFFF26', '#6B7C9080');

export const PORTRAITS: Record<string, Portrait> = {
  kohaku: { skin: WHITE, layers: [fillShape('kohaku-hi', HI), FAINT_SCALES] },
  taishoSanke: {
    skin: WHITE,
    layers: [fillShape('sanke-hi', HI), SANKE_SUMI, FAINT_SCALES],
    finLayers: TEJIMA,
  },
  showa: {
    skin: WHITE,
    layers: [
      fillShape('showa-hi', HI),
      fillShape('showa-sumi', SUMI),
      FAINT_SCALES,
    ],
    finLayers: MOTOGURO,
  },
  tancho: { skin: WHITE, layers: [TANCHO_SPOT, FAINT_SCALES] },
  tanchoSanke: {
    skin: WHITE,
    layers: [TANCHO_SPOT, ...BEKKO_LAYERS],
    finLayers: TEJIMA,
  },
  tanchoShowa: {
    skin: WHITE,
    layers: [TANCHO_SPOT, fillShape('showa-sumi', SUMI), FAINT_SCALES],
    finLayers: MOTOGURO,
  },
  shiroUtsuri: { skin: WHITE, layers: UTSURI_LAYERS, finLayers: MOTOGURO },
  hiUtsuri: { skin: RED, layers: BAND_LAYERS, finLayers: MOTOGURO },
  kiUtsuri: { skin: YELLOW, layers: UTSURI_LAYERS, finLayers: MOTOGURO },
  shiroBekko: { skin: WHITE, layers: BEKKO_LAYERS, finLayers: TEJIMA },
  akaBekko: { skin: RED, layers: BEKKO_LAYERS, finLayers: TEJIMA },
  kiBekko: { skin: YELLOW, layers: BEKKO_LAYERS, finLayers: TEJIMA },
  asagi: {
    skin: PALE_BLUE,
    layers: [
      fillShape('asagi-back', '#54799B'),
      fillShape('asagi-spine', '#365878', 0.55),
      fillShape('asagi-flanks', '#E5602B'),
      strokeScales('#EAF4FA', 0.8, 1.15),
    ],
    finLayers: ASAGI_FINS,
  },
  shusui: {
    skin: createPaleSkin('#E9F2F7', '#9FC4DF'),
    layers: [
      fillShape('shusui-flanks', '#EC5A22'),
      fillMirrorScales('#1F3653', '#DCEAF4'),
    ],
    finLayers: ASAGI_FINS,
  },
  aiGoromo: {
    skin: WHITE,
    layers: [
      fillShape('two-step-hi', HI),
      FAINT_SCALES,
      { ...strokeScales('#232B66', 0.8, 1.7), clipShape: 'two-step-hi' },
    ],
  },
  budoGoromo: {
    skin: WHITE,
    layers: [
      fillShape('four-step-hi', '#9C2438'),
      FAINT_SCALES,
      {
        ...fillShape('scale-centres', '#351445', 0.85),
        clipShape: 'four-step-hi',
      },
    ],
  },
  goshiki: {
    skin: PALE_BLUE,
    layers: [
      fillShape('asagi-back', '#8394A6'),
      fillShape('scale-centres', '#1B2433', 0.85),
      strokeScales('#EAF4FA', 0.5, 0.6),
      fillShape('four-step-hi', '#E02B12'),
      FAINT_SCALES,
    ],
  },
  yamabukiOgon: {
    skin: GOLD,
    layers: [strokeScales('#B87A00', 0.42)],
    isMetallic: true,
  },
  platinumOgon: { skin: PLATINUM, layers: [SILVER_SCALES], isMetallic: true },
  orenjiOgon: {
    skin: createSkin('#FF9A2E', '#EE6F0E', '#FFA445', '#8A3200'),
    layers: [strokeScales('#B04500', 0.42)],
    isMetallic: true,
  },
  kinMatsuba: {
    skin: createSkin('#F9CB4A', '#E2A21C', '#F5C650', '#7A4600'),
    layers: [fillShape('scale-centres', '#33230C', 0.82)],
    isMetallic: true,
  },
  ginMatsuba: {
    skin: PLATINUM,
    layers: [fillShape('scale-centres', '#222B38', 0.8)],
    isMetallic: true,
  },
  kujaku: {
    skin: PLATINUM,
    layers: [
      fillShape('two-step-hi', '#F4601A'),
      fillShape('scale-centres', '#222B38', 0.66),
    ],
    isMetallic: true,
  },
  hariwake: {
    skin: PLATINUM,
    layers: [
      fillShape('lightning-hi', '#F9C416'),
      strokeScales('#7C7358', 0.28),
    ],
    isMetallic: true,
  },
  kikusui: {
    skin: PLATINUM,
    layers: [fillShape('wave-hi', '#F4601A'), PALE_MIRROR_SCALES],
    isMetallic: true,
  },
  yamatonishiki: {
    skin: PLATINUM,
    layers: [
      fillShape('lightning-hi', '#EF501B'),
      fillShape('sanke-sumi', '#2A2F3A'),
      SILVER_SCALES,
    ],
    finLayers: TEJIMA,
    isMetallic: true,
  },
  kikokuryu: {
    skin: PLATINUM,
    layers: [
      fillShape('cloud-sumi', '#262E3B'),
      fillMirrorScales('#39445499', '#F1F4F7'),
    ],
    finLayers: [fillShape('fin-bases', '#39445499')],
    isMetallic: true,
  },
  kinShowa: {
    skin: PLATINUM,
    layers: [
      fillShape('showa-hi', ORANGE),
      fillShape('showa-sumi', '#25272E'),
      strokeScales('#A89878', 0.36),
    ],
    finLayers: MOTOGURO,
    isMetallic: true,
  },
  kinKiUtsuri: {
    skin: GOLD,
    layers: [fillShape('band-sumi', '#25221C'), strokeScales('#B87A00', 0.42)],
    finLayers: MOTOGURO,
    isMetallic: true,
  },
  chagoi: {
    skin: createSkin('#BE8F55', '#96683A', '#C79F6B', '#301A06'),
    layers: [strokeScales('#4A2B0E', 0.5, 0.9)],
  },
  soragoi: { skin: GREY, layers: [strokeScales('#33434F', 0.5, 0.9)] },
  ochibaShigure: {
    skin: GREY,
    layers: [
      fillShape('kohaku-hi', '#B57C3A'),
      strokeScales('#3A352E', 0.48, 0.9),
    ],
  },
  karashigoi: {
    skin: createSkin('#EBCB7C', '#D6A94A', '#EED79A', '#6B4A0C'),
    layers: [strokeScales('#FFF3CF', 0.45)],
  },
  kigoi: { skin: YELLOW, layers: [FAINT_SCALES] },
  benigoi: { skin: RED, layers: [strokeScales('#7A1204', 0.25, 0.7)] },
  shiroMuji: { skin: WHITE, layers: [FAINT_SCALES] },
  karasugoi: {
    skin: createSkin('#262A33', '#14171D', '#262B35', '#000000'),
    layers: [strokeScales('#8792A3', 0.3, 0.7)],
  },
  kumonryu: {
    skin: WHITE,
    layers: [CLOUD_SUMI, PALE_MIRROR_SCALES],
    finLayers: MOTOGURO,
  },
  beniKumonryu: {
    skin: WHITE,
    layers: [fillShape('spine-hi', HI), CLOUD_SUMI, PALE_MIRROR_SCALES],
    finLayers: MOTOGURO,
  },
  midorigoi: {
    skin: createSkin('#C3CC6A', '#8CA544', '#C4D083', '#2C3D0C'),
    layers: [fillMirrorScales('#44562A', '#DCE4A4')],
  },
  other: {
    skin: createPaleSkin('#D5E7F6', '#B2D0EA'),
    layers: [strokeScales('#4F7FAE', 0.25, 0.7)],
  },
};
