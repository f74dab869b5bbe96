/**
 * Runs the app's sync code on three simulated phones against the real server.
 * Usage: npm run test:sync -- [--operations 10000] [--seed 7]
 */
import assert from 'node:assert/strict';
import { parseArgs } from 'node:util';
import { PNG } from 'pngjs';
import { Server } from './server';
import { Simulation } from './simulation';

const OPERATIONS_AFTER_BACKUP = 200;
const SAVES_DURING_RESTORE = 40;
const OPERATIONS_AFTER_RESTORE = 100;

const { values: options } = parseArgs({
  options: {
    operations: { type: 'string', default: '1000' },
    seed: { type: 'string', default: '1' },
  },
});

/** Lets the phones catch up, and checks the expectations before and after they handle their failures. */
async function checkOutcome(simulation: Simulation, phaseName: string) {
  const { expectations } = simulation;
  const assertNothingIsLost = async () =>
    expectations.assertNothingIsLost(
      await simulation.readServerRecords(),
      simulation.listUnsent()
    );
  await simulation.synchronizeAll();
  const unsentCount = simulation.listUnsent().length;
  await assertNothingIsLost();

  await simulation.retryFailures();
  await assertNothingIsLost();
  expectations.assertFailuresAreExplained(simulation.listUnsent());

  await simulation.discardFailures();
  await assertNothingIsLost();
  await simulation.assertConverged();
  await simulation.assertImagesExist();
  simulation.setReliable(false);
  console.log(
    `${phaseName}: converged with nothing lost after ${simulation.operationCount} operations (${unsentCount} were failed or waiting).`
  );
}

/** Returns the live records, without the fields that the server assigns anew to a returned one. */
async function readComparableRecords(simulation: Simulation) {
  const records = [...(await simulation.readServerRecords()).values()];
  return Object.fromEntries(
    records
      .filter((record) => record !== null)
      .map((record) => [
        record.id,
        { ...record, createdAt: null, lineageId: null },
      ])
  );
}

/** Phones that are up to date return every field and image. */
async function checkIdleRestore(simulation: Simulation, server: Server) {
  server.createBackup();
  await simulation.runOperations(OPERATIONS_AFTER_BACKUP);
  await checkOutcome(simulation, 'After the backup');
  const expected = await readComparableRecords(simulation);

  await server.restoreBackup({ isMediaLost: true });

  await checkOutcome(simulation, 'Restore of the database and the media');
  assert.deepEqual(await readComparableRecords(simulation), expected);
}

/** Phones that are behind by different amounts keep writing before, during and after it. */
async function checkBusyRestore(simulation: Simulation, server: Server) {
  await simulation.runOperations(OPERATIONS_AFTER_RESTORE);
  server.createBackup();
  await simulation.runOperations(OPERATIONS_AFTER_BACKUP);
  await simulation.saveWhileOffline(SAVES_DURING_RESTORE);

  await server.restoreBackup({ isMediaLost: false });

  await simulation.runOperations(OPERATIONS_AFTER_RESTORE);
  await checkOutcome(simulation, 'Restore of the database in use');
}

async function runSimulation(server: Server) {
  const image = PNG.sync.write(new PNG({ width: 8, height: 8 }));
  const simulation = new Simulation(options.seed, image);
  const { phones, network } = simulation;
  await simulation.setPlan('premium');
  for (const phone of phones) await phone.startApp();

  await simulation.runOperations(Number(options.operations));
  await checkOutcome(simulation, 'Faults');
  simulation.canCorruptCache = false;
  await checkIdleRestore(simulation, server);
  await checkBusyRestore(simulation, server);
  console.log('Requests by fault:', network.faultCounts);
  console.table(phones, ['crashCount', 'refusedTokenCount']);
}

async function runWithServer() {
  const server = new Server();
  try {
    await server.install();
    await runSimulation(server);
  } finally {
    await server.uninstall();
  }
}

runWithServer().catch((error: unknown) => {
  console.error(`Seed ${options.seed} failed.`, error);
  process.exitCode = 1;
});
