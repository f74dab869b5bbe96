import fs from 'node:fs';
import type { Layer, Portrait, Skin } from '@/assets/artwork/portraits';

const SHAPES_SVG = fs.readFileSync('assets/artwork/koi-shapes.svg', 'utf8');
const EDGE_SHADE_WIDTHS = [30, 24, 19, 14, 10, 6.5, 3];
const HIGHLIGHT_INDEXES = [0, 1, 2, 3];

function buildLayer(layer: Layer): string {
  const {
    shape,
    fill = 'none',
    stroke = 'none',
    strokeWidth = 1,
    opacity = 1,
    clipShape,
  } = layer;
  if (!SHAPES_SVG.includes(`id="${shape}"`)) {
    throw new Error(`shape must be an id in koi-shapes.svg, got ${shape}`);
  }
  const element = `<use href="#${shape}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" opacity="${opacity}"/>`;
  return clipShape ? clipToShape(clipShape, element) : element;
}

function buildLayers(layers: Layer[]): string {
  return layers.map(buildLayer).join('');
}

function clipToShape(shape: string, content: string): string {
  return `<clipPath id="${shape}-clip"><use href="#${shape}"/></clipPath><g clip-path="url(#${shape}-clip)">${content}</g>`;
}

function buildGradients(skin: Skin): string {
  const [finOpacity, tailOpacity] = skin.hasTranslucentFins
    ? [0.6, 0.45]
    : [0.88, 0.84];
  return `
    <linearGradient id="skin" x2="0" y2="1"><stop stop-color="${skin.head}"/><stop offset="1" stop-color="${skin.tail}"/></linearGradient>
    <radialGradient id="fin" gradientUnits="userSpaceOnUse" cx="152" cy="110" r="105"><stop offset="0.35" stop-color="${skin.fin}" stop-opacity="0.96"/><stop offset="1" stop-color="${skin.fin}" stop-opacity="${finOpacity}"/></radialGradient>
    <linearGradient id="tail-fin" x2="0" y2="1"><stop offset="0.2" stop-color="${skin.tail}"/><stop offset="1" stop-color="${skin.fin}" stop-opacity="${tailOpacity}"/></linearGradient>
    <linearGradient id="shade" gradientUnits="userSpaceOnUse" x2="0" y2="318"><stop offset="0.82" stop-color="${skin.shade}"/><stop offset="1" stop-color="${skin.shade}" stop-opacity="0"/></linearGradient>
    <filter id="blur" x="-50%" y="-20%" width="200%" height="140%"><feGaussianBlur stdDeviation="3"/></filter>`;
}

function buildShadow(): string {
  const layers = buildLayers([
    { shape: 'fins', fill: '#04244A', opacity: 0.14 },
    { shape: 'tail', fill: '#04244A', opacity: 0.14 },
    { shape: 'body', fill: '#04244A', opacity: 0.3 },
  ]);
  return `<g transform="translate(9 10)" filter="url(#blur)">${layers}</g>`;
}

function buildLighting({ skin, isMetallic }: Portrait): string {
  const edgeShades = EDGE_SHADE_WIDTHS.map((strokeWidth) => ({
    shape: 'body',
    stroke: 'url(#shade)',
    strokeWidth,
    opacity: skin.hasTranslucentFins ? 0.042 : 0.06,
  }));
  const highlights = HIGHLIGHT_INDEXES.map((index) => ({
    shape: `highlight-${index}`,
    fill: '#FFFFFF',
    opacity: isMetallic ? 0.13 : 0.035,
  }));
  return `${buildLayers(edgeShades)}<g filter="url(#blur)">${buildLayers(highlights)}</g>`;
}

/** Returns a 300 x 400 SVG document of `portrait`, head up, with no background. */
export function buildPortraitSvg(portrait: Portrait): string {
  const { skin, layers, finLayers = [] } = portrait;
  const belowPattern = buildLayers([
    { shape: 'fins', fill: 'url(#fin)' },
    { shape: 'tail', fill: 'url(#tail-fin)' },
    ...finLayers,
    { shape: 'fin-rays', stroke: skin.shade, strokeWidth: 0.6, opacity: 0.22 },
    { shape: 'barbels', stroke: skin.head, strokeWidth: 1.2 },
    { shape: 'body', fill: 'url(#skin)' },
  ]);
  const gills = buildLayer({
    shape: 'gills',
    stroke: skin.shade,
    strokeWidth: 0.9,
    opacity: 0.3,
  });
  const pattern = clipToShape(
    'body',
    buildLayers(layers) + buildLighting(portrait) + gills
  );
  const abovePattern = buildLayers([
    { shape: 'dorsal-fin', fill: skin.fin, opacity: 0.36 },
    { shape: 'dorsal-fin', stroke: skin.shade, strokeWidth: 0.6, opacity: 0.2 },
    { shape: 'eyes', fill: '#1B2230', stroke: skin.head, strokeWidth: 0.9 },
  ]);
  const koi = `<g transform="translate(10 9) scale(0.94)" stroke-linecap="round" stroke-linejoin="round">${buildShadow()}${belowPattern}${pattern}${abovePattern}</g>`;
  return SHAPES_SVG.replace('</svg>', `${buildGradients(skin)}${koi}</svg>`);
}
