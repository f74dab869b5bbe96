import { fireEvent, render, screen } from '@testing-library/react-native';
import '@/lib/i18n';
import { setServices } from '@/lib/services/registry';
import { createFakeServices } from '@/testing/fakeServices';
import { DateField } from './DateField';

test('a past-only field allows the time that passed while its form was open', () => {
  const services = createFakeServices();
  setServices(services);
  jest.useFakeTimers({ now: new Date('2026-05-01T09:00Z') });
  render(
    <DateField
      isPastOnly
      label="When"
      mode="datetime"
      value={null}
      onChange={jest.fn()}
    />
  );
  jest.setSystemTime(new Date('2026-05-01T11:00Z'));

  fireEvent.press(screen.getByRole('button', { name: 'When' }));

  expect(
    screen.UNSAFE_getByType(services.DatePicker).props.maximumDate
  ).toEqual(new Date('2026-05-01T11:00Z'));
});
