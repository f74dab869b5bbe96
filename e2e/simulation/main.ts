/**
 * Runs the app's sync code on three simulated phones against the real server.
 * Usage: npm run test:sync -- [--operations 10000] [--seed 7]
 */
import assert from 'node:assert/strict';
import { parseArgs } from 'node:util';
import { PNG } from 'pngjs';
import type { ServerRecords } from './ledger';
import { runWithServer, type Server } from './server';
import { Simulation } from './simulation';

const OPERATIONS_AFTER_BACKUP = 200;

const { values: options } = parseArgs({
  options: {
    operations: { type: 'string', default: '1000' },
    seed: { type: 'string', default: '1' },
  },
});

async function checkFaultyRun(simulation: Simulation, operationCount: number) {
  const { ledger } = simulation;
  simulation.setReliable(false);
  await simulation.runOperations(operationCount);
  await simulation.settle();
  const failedCount = simulation.listUnsent().length;
  const assertNothingIsLost = async () =>
    ledger.assertNothingIsLost(
      await simulation.readServerRecords(),
      simulation.listUnsent()
    );
  await assertNothingIsLost();

  await simulation.retryFailures();
  await assertNothingIsLost();
  ledger.assertFailuresAreExplained(simulation.listUnsent());

  await simulation.discardFailures();
  await assertNothingIsLost();
  await simulation.assertConverged();
  console.log(
    `${simulation.operationCount} operations: none lost, ${failedCount} failed or waiting, phones converged.`
  );
}

/** An uploaded photo cannot come back, because no phone keeps its file. */
function listReturnableIds(records: ServerRecords, backup: ServerRecords) {
  return [...records]
    .filter(([id, record]) => record && !record.url && !backup.has(id))
    .map(([id]) => id);
}

async function checkRestore(simulation: Simulation, server: Server) {
  const backup = await simulation.readServerRecords();
  server.backUpDatabase();
  await checkFaultyRun(simulation, OPERATIONS_AFTER_BACKUP);
  const lostIds = listReturnableIds(
    await simulation.readServerRecords(),
    backup
  );

  server.restoreDatabase();
  simulation.setReliable(false);
  await simulation.settle();

  const records = await simulation.readServerRecords();
  assert.deepEqual(
    lostIds.filter((id) => !records.get(id)),
    [],
    'Phones did not return these records'
  );
  simulation.setReliable(true);
  await simulation.discardFailures();
  await simulation.assertConverged();
  console.log(`Restore: ${lostIds.length} records returned, phones converged.`);
}

async function runSimulation(server: Server) {
  const image = PNG.sync.write(new PNG({ width: 8, height: 8 }));
  const simulation = new Simulation(options.seed, image);
  const { phones, network } = simulation;
  await simulation.setPlan('premium');
  for (const phone of phones) await phone.startApp();

  await checkFaultyRun(simulation, Number(options.operations));
  await checkRestore(simulation, server);
  console.log('Requests by fault:', network.faultCounts);
  console.table(phones, ['crashCount', 'refusedTokenCount']);
}

runWithServer(runSimulation).catch((error: unknown) => {
  console.error(`Seed ${options.seed} failed.`, error);
  process.exitCode = 1;
});
