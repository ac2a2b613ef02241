import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderScreen } from '../../testing/renderScreen';
import { DateField } from './DateField';

const onChange = jest.fn();

/** Returns the props that the system picker received. */
async function openPicker() {
  renderScreen(
    <DateField label="From" value="2027-01-12" minDate="2027-01-08" onChange={onChange} />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'From: 12 Jan 2027' }));
  return (Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
}

describe.each(['android', 'ios'])('on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('the picker opens on the value, with the minimum date', async () => {
    const { value, minimumDate } = await openPicker();
    expect([value.toDateString(), minimumDate.toDateString()]).toEqual([
      'Tue Jan 12 2027',
      'Fri Jan 08 2027',
    ]);
  });

  test.each([0, 23])('a day picked at hour %d local time is that calendar date', async (hour) => {
    const { onValueChange } = await openPicker();
    act(() => onValueChange({}, new Date(2027, 0, 31, hour)));
    expect(onChange).toHaveBeenCalledWith('2027-01-31');
  });
});
