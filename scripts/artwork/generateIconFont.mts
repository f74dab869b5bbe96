/** Cuts Material Design Icons down to the icons in assets/icons/names.json. */
import fs from 'node:fs';
import subsetFont from 'subset-font';
import names from '@/assets/icons/names.json';

const SOURCE_DIRECTORY = 'node_modules/@mdi/font';
const OUTPUT_DIRECTORY = 'assets/icons';

const variables = fs.readFileSync(
  `${SOURCE_DIRECTORY}/scss/_variables.scss`,
  'utf8'
);

function findCodePoint(name: string): number {
  const hexadecimal = variables.match(`"${name}": ([0-9A-F]+)`)?.[1];
  if (!hexadecimal) throw new Error(`@mdi/font has no icon named "${name}"`);
  return parseInt(hexadecimal, 16);
}

const glyphs = Object.fromEntries(
  names.map((name) => [name, findCodePoint(name)])
);
const font = await subsetFont(
  fs.readFileSync(`${SOURCE_DIRECTORY}/fonts/materialdesignicons-webfont.ttf`),
  String.fromCodePoint(...Object.values(glyphs)),
  { targetFormat: 'sfnt' }
);

fs.writeFileSync(`${OUTPUT_DIRECTORY}/icons.ttf`, font);
fs.writeFileSync(
  `${OUTPUT_DIRECTORY}/glyphs.json`,
  `${JSON.stringify(glyphs, null, 2)}\n`
);
