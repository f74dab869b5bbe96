/** Renders the sources in assets/artwork/ to the app icons and assets/koi/. */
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

for (const [varietyId, portrait] of Object.entries(PORTRAITS)) {
  await sharp(Buffer.from(buildPortraitSvg(portrait)), { density: 144 })
    .webp({ quality: 82, alphaQuality: 90, smartSubsample: true })
    .toFile(`assets/koi/${varietyId}.webp`);
}
