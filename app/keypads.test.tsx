import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildPond } from '@/testing/records';
import { renderApp } from '@/testing/renderApp';

const SIGNED_KEYPAD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const pond = buildPond();

test.each([
  ['FeedingCalculator', 'Water temperature', SIGNED_KEYPAD],
  ['AlertThresholds', 'Colder than', SIGNED_KEYPAD],
  ['AlertThresholds', 'Level below', 'decimal-pad'],
])('on %s, "%s" opens the keypad %s', async (route, label, keyboardType) => {
  await renderApp({
    route,
    params: { pondId: pond.id },
    records: { pond: [pond] },
  });

  expect(await screen.findByLabelText(label)).toHaveProp(
    'keyboardType',
    keyboardType
  );
});
