/** The advisor's reads of water tests are cached in files, so that they open offline. */
import {
  fetchAdvisorExchange,
  type AdvisorExchange,
} from '@/lib/api/services/advisor';
import { getServices } from '@/lib/services/registry';
import { getLocalStore } from '@/lib/sync/accountSync';

function getReadPath(answerId: string): string {
  return getLocalStore().getCachePath(`advisor-reads/${answerId}.json`);
}

/** A failed write is only reported, because the server still has `exchange`. */
function writeReadFile(path: string, exchange: AdvisorExchange): Promise<void> {
  const { files, reportError } = getServices();
  return files.writeText(path, JSON.stringify(exchange)).catch(reportError);
}

export function storeTestRead(exchange: AdvisorExchange): Promise<void> {
  return writeReadFile(getReadPath(exchange.answer.id), exchange);
}

/** Returns the cached read, or else fetches and caches it. An answer never changes. */
export async function loadTestRead(answerId: string): Promise<AdvisorExchange> {
  const path = getReadPath(answerId);
  const json = await getServices().files.readText(path);
  if (json !== null) return JSON.parse(json) as AdvisorExchange;
  const exchange = await fetchAdvisorExchange(answerId);
  await writeReadFile(path, exchange);
  return exchange;
}

export function removeTestRead(answerId: string): Promise<void> {
  return getServices().files.removeFile(getReadPath(answerId));
}
