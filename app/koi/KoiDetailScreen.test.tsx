import { screen } from '@testing-library/react-native';
import { chooseFromMenu, hana, renderDetail } from '@/testing/koi';
import { buildKoi, buildRecord } from '@/testing/records';
import {
  getCurrentRoute,
  listRecords,
  pickDate,
  pressButton,
  typeInto,
} from '@/testing/renderApp';

function buildMeasurement(date, lengthCm, fields = {}) {
  return buildRecord('measurement', {
    koiId: hana.id,
    date,
    lengthCm,
    ...fields,
  });
}

describe('size and growth', () => {
  test('a weight derived from the length is marked as estimated', async () => {
    await renderDetail({ measurement: [buildMeasurement('2026-06-01', 50)] });

    expect(screen.getByText('Est. weight')).toBeOnTheScreen();
  });

  test('an AI length is marked as estimated', async () => {
    await renderDetail({
      measurement: [buildMeasurement('2026-06-01', 50, { method: 'ai' })],
    });

    expect(screen.getByText('Est. length')).toBeOnTheScreen();
  });

  test('growth per month follows from the measurements', async () => {
    await renderDetail({
      measurement: [
        buildMeasurement('2025-06-01', 44),
        buildMeasurement('2026-06-01', 50),
      ],
    });

    expect(screen.getByText('0.5 cm')).toBeOnTheScreen();
  });

  test('a measurement can be backdated', async () => {
    await renderDetail();
    await pressButton('Add measurement');
    await typeInto('Length', '38');
    await pressButton('Date: Today');
    await pickDate(new Date(2025, 2, 9));

    await pressButton('Save');

    expect(listRecords('measurement')).toMatchObject([
      { date: '2025-03-09', lengthCm: 38 },
    ]);
  });

  test('editing the weight in pounds leaves the length unrounded', async () => {
    const measurement = buildMeasurement('2026-06-01', 50, { method: 'photo' });
    await renderDetail(
      { measurement: [measurement] },
      {
        route: 'MeasurementForm',
        params: { koiId: hana.id, measurementId: measurement.id },
        profile: { lengthUnit: 'inch', weightUnit: 'pound' },
      }
    );
    await typeInto('Weight', '4');

    await pressButton('Save');

    expect(listRecords('measurement')).toMatchObject([
      { lengthCm: 50, weightG: 1814, method: 'photo' },
    ]);
  });
});

test('a relative opens from the family tab', async () => {
  const child = buildKoi({ name: 'Momiji', motherId: hana.id });
  await renderDetail({ koi: [hana, child] });
  await pressButton('Family', 'tab');

  await pressButton(/Momiji/);

  expect(getCurrentRoute().params).toEqual({ koiId: child.id });
});

test('the family tab lists offspring that arrived by transfer', async () => {
  const externalMother = { name: 'Hana', lineageId: hana.lineageId };
  await renderDetail({
    koi: [hana, buildKoi({ name: 'Momiji', externalMother })],
  });

  await pressButton('Family', 'tab');

  expect(screen.getByText('Momiji')).toBeOnTheScreen();
});

test('a koi is deleted after a confirmation', async () => {
  await renderDetail();
  await chooseFromMenu(/Delete koi/);

  await pressButton('Delete');

  expect(listRecords('koi')).toEqual([]);
});

describe('read-only koi', () => {
  const olderKoi = Array.from({ length: 10 }, () =>
    buildKoi({ createdAt: '2019-01-01T00:00:00Z' })
  );

  test.each([
    ['transferred', [{ ...hana, status: 'transferred' }]],
    ['beyond the free limit', [...olderKoi, hana]],
  ])('a koi that is %s offers no edit', async (_state, koi) => {
    await renderDetail({ koi });

    expect(
      screen.queryAllByRole('button', {
        name: /^(Edit|Add measurement|Measure)$/,
      })
    ).toEqual([]);
  });

  test('a death can be recorded beyond the free limit', async () => {
    await renderDetail({ koi: [...olderKoi, hana] });
    await chooseFromMenu(/Record a death/);

    await pressButton('Save');

    expect(listRecords('koi').at(-1).status).toBe('deceased');
  });
});
