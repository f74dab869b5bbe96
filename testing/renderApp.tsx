import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { queryClient } from '@/lib/api/queryClient';
import { navigationRef } from '@/lib/navigation/navigationRef';
import { setServices } from '@/lib/services/registry';
import { storeProfile } from '@/lib/session/profile';
import { useConnectionStore } from '@/lib/store/connection';
import { useDialogStore } from '@/lib/store/dialog';
import { useSessionStore } from '@/lib/store/session';
import { useSettingsStore } from '@/lib/store/settings';
import { useToastStore } from '@/lib/store/toast';
import { useUpgradeStore } from '@/lib/store/upgrade';
import { closeAccount } from '@/lib/sync/accountSync';
import { RecordCache } from '@/lib/sync/recordCache';
import { getRecordView } from '@/lib/sync/recordStore';
import { createSyncHandlers, installFakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';
import { buildProfile } from './records';

const TAB_NAMES = ['Ponds', 'Koi', 'Advisor', 'Market', 'More'];
const STORES = [
  useConnectionStore,
  useDialogStore,
  useSessionStore,
  useSettingsStore,
  useToastStore,
  useUpgradeStore,
];

// A cache entry's removal timer would keep Jest running for five minutes.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

async function stopApp() {
  await cleanupAsync();
  closeAccount();
  queryClient.clear();
  STORES.forEach((store) => store.setState(store.getInitialState(), true));
}

afterEach(async () => {
  await stopApp();
  await AsyncStorage.clear();
});

async function storeAccount(services, profile, records) {
  await storeProfile(profile);
  await services.tokenStorage.write('token');
  const changes = Object.entries(records).flatMap(([recordType, list]) =>
    list.map((record) => ({ recordType, recordId: record.id, record }))
  );
  const cache = new RecordCache(
    services.files,
    `accounts/${profile.id}/records`
  );
  await cache.save(changes, { cursor: 1, epoch: 'epoch' });
}

async function startApp(route, params) {
  const routes = TAB_NAMES.includes(route)
    ? [{ name: 'Tabs', state: { routes: [{ name: route }] } }]
    : [
        { name: 'Tabs', state: { routes: [{ name: 'More' }] } },
        { name: route, params },
      ];
  render(<App initialState={{ routes }} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await flushUpdates();
}

/** Lets pending storage calls, fake requests and their renders finish. */
export function flushUpdates() {
  return act(() => new Promise((resolve) => setTimeout(resolve, 10)));
}

/**
 * Starts the whole app on `route`, a tab or a screen, with fake services and a fake API.
 * `profile: null` is a guest; `records` maps record types to the lists on the phone.
 */
export async function renderApp({
  route = 'Ponds',
  params = undefined,
  profile: profileValues = {},
  records = {},
  api = {},
  isOffline = false,
  services: serviceOverrides = {},
} = {}) {
  const services = { ...createFakeServices(), ...serviceOverrides };
  const profile = profileValues && buildProfile(profileValues);
  setServices(services);
  if (profile) await storeAccount(services, profile, records);
  const syncHandlers = createSyncHandlers(
    () => useSessionStore.getState().profile,
    (recordType, id) => getRecordView().getRecord(recordType, id)
  );
  const requests = installFakeApi(isOffline ? {} : { ...syncHandlers, ...api });
  await startApp(route, params);

  async function restartApp() {
    // Resetting the settings store also overwrites its stored copy, which a closed app does not.
    const storedSettings = await AsyncStorage.multiGet(['settings']);
    await stopApp();
    await AsyncStorage.multiSet(storedSettings);
    await startApp(route, params);
  }
  return { services, profile, requests, restartApp };
}

/** Presses the topmost control called `name`, once it is there. */
export async function pressButton(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await flushUpdates();
}

export async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Chooses `date` in the open date picker. */
export async function pickDate(date) {
  fireEvent(screen.getByTestId('date-picker'), 'pick', date);
  // Android's own dialog has the confirming button.
  await (Platform.OS === 'ios' ? pressButton('Done') : flushUpdates());
}

export function listRecords(recordType) {
  return getRecordView().listRecords(recordType);
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}
