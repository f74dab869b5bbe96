/** Returns the deep link of each screen that shows the keeper's own records. */
export function listOfflineScreens({ pondId, koiId, testId }) {
  return {
    ponds: '/',
    'pond-overview': `/ponds/${pondId}`,
    'pond-form': `/pond-form?pondId=${pondId}`,
    'test-form': `/ponds/${pondId}/log-test`,
    'test-detail': `/tests/${testId}`,
    'test-history': `/ponds/${pondId}/tests`,
    'water-charts': `/ponds/${pondId}/charts`,
    'feeding-plan': `/ponds/${pondId}/feeding`,
    'feeding-calculator': '/feeding-calculator',
    calculators: `/calculators?pondId=${pondId}`,
    'dose-calculator': `/calculators/bakingSoda?pondId=${pondId}`,
    journal: `/ponds/${pondId}/journal`,
    'journal-form': `/ponds/${pondId}/journal/entry`,
    summary: `/ponds/${pondId}/summary`,
    reminders: '/reminders',
    'reminder-form': `/ponds/${pondId}/reminder`,
    'alert-limits': `/ponds/${pondId}/alert-limits`,
    'koi-list': '/koi',
    'koi-detail': `/koi/${koiId}`,
    'koi-form': `/koi-form?koiId=${koiId}`,
    'koi-history': `/koi/${koiId}/history`,
    'koi-move': `/koi/${koiId}/move`,
    'measurement-form': `/koi/${koiId}/measurement`,
    'photo-measure': `/koi/${koiId}/measure`,
    compare: `/compare?pondId=${pondId}`,
    'family-tree': `/koi/${koiId}/family`,
    more: '/more',
    units: '/units',
    sync: '/sync',
    export: '/export',
    import: `/import?pondId=${pondId}`,
  };
}

/** Returns the deep link of each screen that loads its content from the server. */
export function listOnlineScreens({ pondId, koiId }) {
  return {
    advisor: '/advisor',
    pairing: '/pairing',
    'saved-pairings': '/pairings',
    'studio-cards': '/studio',
    subscription: '/subscription',
    devices: `/ponds/${pondId}/devices`,
    readings: `/ponds/${pondId}/readings`,
    tariff: `/ponds/${pondId}/tariff`,
    panels: '/panels',
    alerts: '/alerts',
    market: '/market',
    storefront: '/storefronts',
    'listing-form': `/koi/${koiId}/listing`,
    inbox: '/inbox',
    transfers: '/transfers',
    'transfer-form': `/koi/${koiId}/transfer`,
  };
}

/** Returns the ids of the account's first pond, and of a koi and a test in it. */
export async function findRecordIds(account) {
  const [{ id: pondId }] = await account.listRecords('pond');
  const findInPond = async (recordType) =>
    (await account.listRecords(recordType)).findLast(
      (record) => record.pondId === pondId
    ).id;
  return {
    pondId,
    koiId: await findInPond('koi'),
    testId: await findInPond('waterTest'),
  };
}

/** Opens `path` as a deep link does, without reloading the app, and waits for the next frame. */
export function openScreen(page, path) {
  return page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
    return new Promise((resolve) =>
      requestAnimationFrame(() => setTimeout(resolve))
    );
  }, path);
}
