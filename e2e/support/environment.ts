import { execSync } from 'node:child_process';

/** The API's port. The SMTP sink takes the next one, and the preview the one after. */
export const API_PORT = Number(process.env.E2E_PORT ?? 8090);
export const PREVIEW_PORT = API_PORT + 2;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `ikemori_e2e_${API_PORT}`;
  return url.href;
}

export function findChromium() {
  const command =
    'command -v chromium-headless-shell || command -v chromium || command -v chromium-browser || command -v google-chrome';
  return (
    process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim()
  );
}
