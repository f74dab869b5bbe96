import fs from 'node:fs';
import path from 'node:path';

function flattenMessages(node, keyPath = []) {
  if (typeof node === 'string') return [[keyPath.join('.'), node]];
  return Object.entries(node).flatMap(([name, child]) =>
    flattenMessages(child, [...keyPath, name])
  );
}

/** Returns the app's texts in `language`, keyed by `namespace:dotted.key`. */
export function readMessages(language) {
  const directory = `lib/i18n/locales/${language}`;
  return Object.fromEntries(
    fs.readdirSync(directory).flatMap((fileName) => {
      const namespace = path.basename(fileName, '.json');
      const json = fs.readFileSync(path.join(directory, fileName), 'utf8');
      return flattenMessages(JSON.parse(json)).map(([key, message]) => [
        `${namespace}:${key}`,
        message,
      ]);
    })
  );
}
