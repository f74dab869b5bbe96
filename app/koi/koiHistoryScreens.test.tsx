import { screen } from '@testing-library/react-native';
import {
  chooseFromMenu,
  garden,
  hana,
  quarantine,
  renderDetail,
} from '@/testing/koi';
import { buildPond, buildRecord, getInstantDaysAgo } from '@/testing/records';
import {
  listRecords,
  pickDate,
  pressButton,
  typeInto,
} from '@/testing/renderApp';

const note = buildRecord('historyEvent', {
  koiId: hana.id,
  type: 'note',
  date: '2025-05-01',
  text: 'Eats well',
});
const move = buildRecord('historyEvent', {
  koiId: hana.id,
  type: 'move',
  date: '2025-05-01',
  fromPondId: quarantine.id,
  pondId: garden.id,
});

test('a new treatment appears in the timeline', async () => {
  await renderDetail();
  await pressButton('History', 'tab');
  await pressButton('Add to history');
  await pressButton(/Treatment/);
  await typeInto('What was treated, and how?', 'Salt bath');

  await pressButton('Save');

  expect(screen.getByText('Salt bath')).toBeOnTheScreen();
});

test('a note can be edited', async () => {
  await renderDetail({ historyEvent: [note] });
  await pressButton('History', 'tab');
  await pressButton(/Eats well/);
  await typeInto('What did you notice?', 'Eats from the hand');

  await pressButton('Save');

  expect(listRecords('historyEvent')).toMatchObject([
    { text: 'Eats from the hand', date: '2025-05-01' },
  ]);
});

test('a move changes the pond of the koi', async () => {
  await renderDetail();
  await chooseFromMenu(/Move to another pond/);
  await pressButton(/Quarantine/, 'radio');

  await pressButton('Save');

  expect(listRecords('koi')[0].pondId).toBe(quarantine.id);
});

test('a keeper with many ponds picks the destination in a sheet', async () => {
  const tanks = [1, 2, 3, 4].map((number) =>
    buildPond({ name: `Tank ${number}` })
  );
  await renderDetail({ pond: [garden, ...tanks] });
  await chooseFromMenu(/Move to another pond/);
  await pressButton(/: Garden$/);
  await pressButton(/Tank 4/, 'radio');

  await pressButton('Save');

  expect(listRecords('koi')[0].pondId).toBe(tanks[3].id);
});

test('a move to the same pond is refused', async () => {
  await renderDetail();
  await chooseFromMenu(/Move to another pond/);

  await pressButton('Save');

  expect(screen.getByText(/already there on that day/)).toBeOnTheScreen();
});

test('deleting the latest move returns the koi to its previous pond', async () => {
  await renderDetail({ historyEvent: [move] });
  await pressButton('History', 'tab');
  await pressButton(/Moved to Garden/);
  await pressButton('Delete entry');

  await pressButton('Delete');

  expect(listRecords('koi')[0].pondId).toBe(quarantine.id);
});

test('the water tests of an earlier owner are shown', async () => {
  const test = buildRecord('transferredWaterTest', {
    koiId: hana.id,
    pondName: 'Mud pond',
    takenAt: getInstantDaysAgo(9),
    pH: 7.4,
  });
  await renderDetail({ transferredWaterTest: [test] }, { route: 'KoiHistory' });

  expect(screen.getByText('pH 7.4')).toBeOnTheScreen();
});

test('a death keeps the record', async () => {
  await renderDetail();
  await chooseFromMenu(/Record a death/);

  await pressButton('Save');

  expect(screen.getByText('Deceased')).toBeOnTheScreen();
});

test('a death before the acquisition is refused', async () => {
  await renderDetail({}, { route: 'KoiDeathForm' });
  await pressButton('Date: Today');
  await pickDate(new Date(2023, 0, 1));

  await pressButton('Save');

  expect(
    screen.getByText(/You acquired this koi on 1 Apr 2024/)
  ).toBeOnTheScreen();
});

test('a death can be undone', async () => {
  await renderDetail(
    { koi: [{ ...hana, status: 'deceased', diedOn: '2025-01-01' }] },
    { route: 'KoiDeathForm' }
  );

  await pressButton('Undo: this koi is alive');

  expect(listRecords('koi')[0].status).toBe('active');
});
