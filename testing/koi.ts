import { buildKoi, buildPond } from './records';
import { pressButton, renderApp } from './renderApp';

export const garden = buildPond();
export const quarantine = buildPond({ name: 'Quarantine' });
export const hana = buildKoi({ pondId: garden.id, acquiredOn: '2024-04-01' });

/** Opens `hana` offline, on the detail screen unless `options` names another route. */
export function renderDetail(records = {}, options = {}) {
  return renderApp({
    route: 'KoiDetail',
    params: { koiId: hana.id },
    isOffline: true,
    records: { pond: [garden, quarantine], koi: [hana], ...records },
    ...options,
  });
}

export async function chooseFromMenu(name) {
  await pressButton('More actions');
  await pressButton(name);
}
