/** The real server under gunicorn, on a disposable database. */
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { API_PORT, API_URL, getDatabaseUrl } from '@/e2e/support/environment';

const STARTUP_TIMEOUT_MS = 120_000;
const DATABASE_URL = getDatabaseUrl();
const DATABASE_NAME = new URL(DATABASE_URL).pathname.slice(1);

function runSql(statement: string): void {
  const maintenanceUrl = new URL(DATABASE_URL);
  maintenanceUrl.pathname = 'postgres';
  execFileSync('psql', [maintenanceUrl.href, '--command', statement], {
    stdio: 'pipe',
  });
}

function dropDatabase(): void {
  runSql(`DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`);
}

function recreateDatabase(): void {
  dropDatabase();
  runSql(`CREATE DATABASE ${DATABASE_NAME} ENCODING 'UTF8' TEMPLATE template0`);
}

async function waitUntilHealthy(): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(`${API_URL}/health`).catch(() => null))?.ok) {
    if (Date.now() > deadline)
      throw new Error(`${API_URL} did not start in ${STARTUP_TIMEOUT_MS} ms`);
    await setTimeout(200);
  }
}

export interface Server {
  backUpDatabase(): void;
  restoreDatabase(): void;
}

export async function runWithServer(
  task: (server: Server) => Promise<void>
): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'ikemori-simulation-'));
  const dumpPath = path.join(directory, 'database.dump');
  const env = {
    ...process.env,
    DATABASE_URL,
    REDIS_KEY_PREFIX: DATABASE_NAME,
    MEDIA_DIRECTORY: path.join(directory, 'media'),
  };
  const buildArguments = (command: string) =>
    `-C server run python -m ${command}`.split(' ');
  const runModule = (command: string) =>
    execFileSync('poetry', buildArguments(command), { env, stdio: 'pipe' });

  recreateDatabase();
  runModule('alembic upgrade head');
  const gunicorn = spawn(
    'poetry',
    buildArguments(
      `gunicorn dev.wsgi:app --bind=127.0.0.1:${API_PORT} --log-level=warning --keep-alive=3600`
    ),
    { env, stdio: 'inherit' }
  );
  const exited = once(gunicorn, 'exit');
  try {
    await waitUntilHealthy();
    await task({
      backUpDatabase() {
        execFileSync('pg_dump', ['-Fc', `--file=${dumpPath}`, DATABASE_URL]);
      },
      restoreDatabase() {
        recreateDatabase();
        execFileSync('pg_restore', [`--dbname=${DATABASE_URL}`, dumpPath]);
        runModule('flask --app dev.wsgi:app rotate-sync-epoch');
      },
    });
  } finally {
    gunicorn.kill();
    await exited;
    dropDatabase();
    rmSync(directory, { recursive: true });
  }
}
