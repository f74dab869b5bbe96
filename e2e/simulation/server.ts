/** The real server under gunicorn, on a disposable database. */
import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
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

function buildPoetryArguments(moduleCommand: string): string[] {
  return `-C server run python -m ${moduleCommand}`.split(' ');
}

async function waitUntilHealthy(): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(`${API_URL}/health`).catch(() => null))?.ok) {
    if (Date.now() > deadline)
      throw new Error(`${API_URL} did not start in ${STARTUP_TIMEOUT_MS} ms`);
    await setTimeout(200);
  }
}

/** Backs up and restores by the commands of docs/server.md. */
export class Server {
  private readonly directory = mkdtempSync(
    path.join(tmpdir(), 'ikemori-simulation-')
  );
  private readonly dumpPath = path.join(this.directory, 'database.dump');
  private readonly archivePath = path.join(this.directory, 'media.tar');
  private readonly mediaDirectory = path.join(this.directory, 'media');
  private readonly env = {
    ...process.env,
    DATABASE_URL,
    REDIS_KEY_PREFIX: DATABASE_NAME,
    MEDIA_DIRECTORY: this.mediaDirectory,
  };
  private gunicorn?: ChildProcess;

  async install(): Promise<void> {
    recreateDatabase();
    mkdirSync(this.mediaDirectory);
    this.runModule('alembic upgrade head');
    await this.start();
  }

  async uninstall(): Promise<void> {
    await this.stop();
    dropDatabase();
    rmSync(this.directory, { recursive: true });
  }

  createBackup(): void {
    execFileSync('pg_dump', [
      '--format=custom',
      `--file=${this.dumpPath}`,
      DATABASE_URL,
    ]);
    execFileSync('tar', [
      '-cf',
      this.archivePath,
      '-C',
      this.mediaDirectory,
      '.',
    ]);
  }

  async restoreBackup({
    isMediaLost,
  }: {
    isMediaLost: boolean;
  }): Promise<void> {
    await this.stop();
    recreateDatabase();
    if (isMediaLost) rmSync(this.mediaDirectory, { recursive: true });
    mkdirSync(this.mediaDirectory, { recursive: true });

    execFileSync('pg_restore', [
      '--no-owner',
      `--dbname=${DATABASE_URL}`,
      this.dumpPath,
    ]);
    execFileSync('tar', ['-xf', this.archivePath, '-C', this.mediaDirectory]);
    this.runModule('alembic upgrade head');
    this.runModule('flask --app dev.wsgi:app rotate-sync-epoch');
    await this.start();
  }

  private async start(): Promise<void> {
    const command = `gunicorn dev.wsgi:app --bind=127.0.0.1:${API_PORT} --log-level=warning --keep-alive=3600 --graceful-timeout=1`;
    this.gunicorn = spawn('poetry', buildPoetryArguments(command), {
      env: this.env,
      stdio: 'inherit',
    });
    await waitUntilHealthy();
  }

  private async stop(): Promise<void> {
    if (this.gunicorn?.kill()) await once(this.gunicorn, 'exit');
  }

  private runModule(command: string): void {
    execFileSync('poetry', buildPoetryArguments(command), {
      env: this.env,
      stdio: 'pipe',
    });
  }
}
