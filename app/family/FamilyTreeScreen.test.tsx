import { screen } from '@testing-library/react-native';
import { buildKoi } from '@/testing/records';
import {
  getCurrentRoute,
  listRecords,
  pressButton,
  renderApp,
  typeInto,
} from '@/testing/renderApp';

const mother = buildKoi({
  name: 'Hana',
  sex: 'f',
  externalFather: { name: 'Taro', variety: 'tancho' },
});
const root = buildKoi({ name: 'Momiji', sex: 'f', motherId: mother.id });
const son = buildKoi({ name: 'Chibi', sex: 'm', motherId: root.id });
const unrelated = buildKoi({ name: 'Riku', sex: 'm' });

function openScreen(rootValues = {}) {
  return renderApp({
    route: 'FamilyTree',
    params: { koiId: root.id },
    records: { koi: [mother, { ...root, ...rootValues }, son, unrelated] },
    isOffline: true,
  });
}

const getRoot = () => listRecords('koi').find(({ id }) => id === root.id);

test.each([
  [/Mother of Momiji: Hana/, mother],
  [/^Chibi/, son],
])('tapping %s opens that koi', async (name, koi) => {
  await openScreen();

  await pressButton(name);

  expect(getCurrentRoute()).toMatchObject({
    name: 'KoiDetail',
    params: { koiId: koi.id },
  });
});

test('an own koi can be linked as a parent', async () => {
  await openScreen();

  await pressButton('Father of Momiji: Link father');
  await pressButton(/Choose one of my koi/);
  await pressButton(/Riku/, 'radio');

  expect(getRoot().fatherId).toBe(unrelated.id);
});

test('a cycle is refused with its reason', async () => {
  await openScreen();

  await pressButton('Father of Momiji: Link father');
  await pressButton(/Choose one of my koi/);
  await pressButton(/Chibi/, 'radio');

  expect(screen.getByText(/Chibi descends from Momiji/)).toBeOnTheScreen();
  expect(getRoot().fatherId).toBeNull();
});

test('a grandparent can be linked by name', async () => {
  await openScreen();

  await pressButton('Mother of Hana: Link mother');
  await pressButton(/Enter a name/);
  await typeInto('Name', 'Ume');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Mother of Hana: Ume' })
  ).toBeOnTheScreen();
});

test('a link can be removed', async () => {
  await openScreen();

  await pressButton('Edit parents');
  await pressButton('Mother');
  await pressButton('Remove the link');
  await pressButton('Remove');

  expect(getRoot().motherId).toBeNull();
});

test('a received koi shows the ancestors that it arrived with', async () => {
  await openScreen({
    externalFather: { name: 'Sumi', lineageId: 'sumi' },
    ancestors: [
      { lineageId: 'sumi', name: 'Sumi', motherLineageId: 'beni' },
      { lineageId: 'beni', name: 'Beni', variety: 'showa' },
    ],
  });

  expect(
    screen.getByLabelText('Mother of Sumi: Beni, Showa')
  ).toBeOnTheScreen();
});

test('the parents of a transferred koi cannot be edited', async () => {
  await openScreen({ status: 'transferred' });

  expect(
    screen.queryByRole('button', { name: /Edit parents|Father of Momiji/ })
  ).toBeNull();
});

test('adding offspring presets this koi as the parent of its sex', async () => {
  await openScreen();

  await pressButton('Add offspring');

  expect(getCurrentRoute()).toMatchObject({
    name: 'KoiForm',
    params: { motherId: root.id },
  });
});
