/** Exports both phone bundles, and fails if one holds development code or Android's is too large. */
import fs from 'node:fs';
import path from 'node:path';
import { runExpo } from './expo.mjs';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_ANDROID_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|testing|e2e|benchmarks)\//;
// The Hermes compiler is not built for Arm Linux.
const hasHermesCompiler = !(
  process.platform === 'linux' && process.arch === 'arm64'
);

function findBundlePath(platform: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = fs
    .readdirSync(directory)
    .find((name) => !name.endsWith('.map'));
  if (!fileName) throw new Error(`${directory} holds no bundle`);
  return path.join(directory, fileName);
}

function exportBundles(platforms: string[], flags: string[] = []): void {
  runExpo(
    [
      'export',
      '--output-dir',
      OUTPUT_DIRECTORY,
      ...platforms.flatMap((platform) => ['--platform', platform]),
      ...flags,
    ],
    { EXPO_PUBLIC_API_URL: 'https://api.ikemori.test' }
  );
}

function checkSources(platform: string): void {
  const { sources } = JSON.parse(
    fs.readFileSync(`${findBundlePath(platform)}.map`, 'utf8')
  ) as { sources: string[] };
  if (!sources.includes('/index.ts'))
    throw new Error(`The ${platform} source map does not list /index.ts`);
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE_PATTERN.test(source)
  );
  if (developmentSources.length > 0)
    throw new Error(
      `The ${platform} bundle holds ${developmentSources.join(', ')}`
    );
  console.log(`${platform}: no development code`);
}

/** Exports again without source maps, since Hermes then keeps its debug information in the bundle. */
function checkAndroidSize(): void {
  exportBundles(['android']);
  const { size } = fs.statSync(findBundlePath('android'));
  if (size > MAX_ANDROID_BUNDLE_BYTES)
    throw new Error(
      `The Android bundle must be at most ${MAX_ANDROID_BUNDLE_BYTES} bytes, got ${size}`
    );
  console.log(`android: ${(size / 1e6).toFixed(2)} MB`);
}

exportBundles(PLATFORMS, [
  '--source-maps',
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
]);
PLATFORMS.forEach(checkSources);
if (hasHermesCompiler) checkAndroidSize();
