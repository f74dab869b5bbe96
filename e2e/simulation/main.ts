/**
 * Runs the app's sync code on three simulated phones against the real server.
 * Usage: npm run test:sync -- [--operations 10000] [--seed 7]
 */
import { parseArgs } from 'node:util';
import { PNG } from 'pngjs';
import { runWithServer, type Server } from './server';
import { Simulation } from './simulation';

const OPERATIONS_AFTER_BACKUP = 200;
const SAVES_DURING_RESTORE = 40;

const { values: options } = parseArgs({
  options: {
    operations: { type: 'string', default: '1000' },
    seed: { type: 'string', default: '1' },
  },
});

/** Lets the phones catch up, and checks the ledger before and after they handle their failures. */
async function checkOutcome(simulation: Simulation, phaseName: string) {
  const { ledger } = simulation;
  const assertNothingIsLost = async () =>
    ledger.assertNothingIsLost(
      await simulation.readServerRecords(),
      simulation.listUnsent()
    );
  await simulation.settle();
  const unsentCount = simulation.listUnsent().length;
  await assertNothingIsLost();

  await simulation.retryFailures();
  await assertNothingIsLost();
  ledger.assertFailuresAreExplained(simulation.listUnsent());

  await simulation.discardFailures();
  await assertNothingIsLost();
  await simulation.assertConverged();
  simulation.setReliable(false);
  console.log(
    `${phaseName}: converged with nothing lost after ${simulation.operationCount} operations (${unsentCount} were failed or waiting).`
  );
}

async function checkRestore(simulation: Simulation, server: Server) {
  const backup = await simulation.readServerRecords();
  server.backUpDatabase();
  await simulation.runOperations(OPERATIONS_AFTER_BACKUP);
  await checkOutcome(simulation, 'After the backup');

  // A photo uploaded after the backup cannot come back, because no phone keeps its file.
  const expectedIds = [...(await simulation.readServerRecords())]
    .filter(([id, record]) => record && (!record.url || backup.has(id)))
    .map(([id]) => id);
  simulation.ledger.resetForRestore(new Set(expectedIds));
  await simulation.saveWhileOffline(SAVES_DURING_RESTORE);
  server.restoreDatabase();
  const lostCount = expectedIds.filter((id) => !backup.has(id)).length;
  await checkOutcome(simulation, `Restore without ${lostCount} records`);
}

async function runSimulation(server: Server) {
  const image = PNG.sync.write(new PNG({ width: 8, height: 8 }));
  const simulation = new Simulation(options.seed, image);
  const { phones, network } = simulation;
  await simulation.setPlan('premium');
  for (const phone of phones) await phone.startApp();

  await simulation.runOperations(Number(options.operations));
  await checkOutcome(simulation, 'Faults');
  await checkRestore(simulation, server);
  console.log('Requests by fault:', network.faultCounts);
  console.table(phones, ['crashCount', 'refusedTokenCount']);
}

runWithServer(runSimulation).catch((error: unknown) => {
  console.error(`Seed ${options.seed} failed.`, error);
  process.exitCode = 1;
});
