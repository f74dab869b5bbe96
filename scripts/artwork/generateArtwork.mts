/** Renders the sources in assets/artwork/ to the app icons and the koi portraits. */
import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import sharp from 'sharp';
import { PORTRAITS } from '@/assets/artwork/portraits';
import { buildPortraitSvg } from './portraitSvg.mjs';

const MARK_SVG = fs.readFileSync('assets/artwork/app-mark.svg', 'utf8');

/** `viewBox` frames the 100 x 100 mark, and `css` restyles its parts by id. */
const ICONS = [
  { name: 'app-mark', size: 256, viewBox: '0 0 100 100', css: '' },
  {
    name: 'splash-icon',
    size: 1024,
    viewBox: '0 0 100 100',
    css: '#background{display:none}',
  },
  // Android masks all but the central 66 of 108 units.
  {
    name: 'adaptive-icon',
    size: 1024,
    viewBox: '-26 -26 152 152',
    css: '#background{display:none}',
  },
  {
    name: 'notification-icon',
    size: 96,
    viewBox: '10 10 80 80',
    css: '#background,#ripple,#pattern{display:none} #koi path{fill:#fff}',
  },
];

function renderMark(svg: string, size: number) {
  return sharp(
    Buffer.from(svg.replace('<svg ', `<svg width="${size}" height="${size}" `))
  );
}

for (const { name, size, viewBox, css } of ICONS) {
  const svg = MARK_SVG.replace(
    'viewBox="0 0 100 100">',
    `viewBox="${viewBox}"><style>${css}</style>`
  );
  await renderMark(svg, size).toFile(`assets/${name}.png`);
}

// The stores require a square icon with no alpha channel, and round it themselves.
await renderMark(MARK_SVG.replace(' rx="23"', ''), 1024)
  .removeAlpha()
  .toFile('assets/icon.png');

// Public pages and link previews need the background in the image itself.
const SHOW_BOWL_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600">
  <linearGradient id="bowl" x2="1" y2="1">
    <stop stop-color="#2C8AD6"/>
    <stop offset="0.55" stop-color="#1868B4"/>
    <stop offset="1" stop-color="#0E4A8C"/>
  </linearGradient>
  <rect width="600" height="600" fill="url(#bowl)"/>
</svg>`;

for (const [varietyId, portrait] of Object.entries(PORTRAITS)) {
  const image = sharp(Buffer.from(buildPortraitSvg(portrait)), {
    density: 144,
  });
  await image
    .clone()
    .webp({ quality: 82, alphaQuality: 90, smartSubsample: true })
    .toFile(`assets/koi/${varietyId}.webp`);

  const tilted = image.resize(450).rotate(26, { background: '#0000' }).png();
  const input = await sharp(await tilted.toBuffer())
    .resize(600, 600)
    .toBuffer();
  await sharp(Buffer.from(SHOW_BOWL_SVG))
    .composite([{ input }])
    .jpeg({ quality: 82, mozjpeg: true })
    .toFile(`server/ikemori/static/koi/${varietyId}.jpg`);
}
