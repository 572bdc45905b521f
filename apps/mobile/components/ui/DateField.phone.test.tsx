import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dateDialog } from '@/testing/stand-ins/date-dialog';
import { DateField } from './DateField';

const onChange = jest.fn();

function openPicker() {
  onChange.mockClear();
  render(<DateField label="Date" value="2020-03-15" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Date: Mar 15, 2020' }));
}

const SHOWN = new Date(2020, 2, 15, 12).getTime();
const ENDS_OF_A_DAY = [new Date(2020, 1, 29, 0, 0), new Date(2020, 1, 29, 23, 59)];

const PLATFORMS = {
  android() {
    test.each(ENDS_OF_A_DAY)("takes the local day from Android's dialog", async (picked) => {
      dateDialog.open.mockResolvedValueOnce({
        action: 'dateSetAction',
        timestamp: picked.getTime(),
        utcOffset: 0,
      });
      openPicker();
      await waitFor(() => expect(onChange).toHaveBeenCalledWith('2020-02-29'));
      expect(dateDialog.open).toHaveBeenLastCalledWith(expect.objectContaining({ value: SHOWN }));
    });

    test('keeps the day when the dialog is dismissed', async () => {
      openPicker();
      await new Promise(setImmediate);
      expect(onChange).not.toHaveBeenCalled();
      expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
    });
  },

  ios() {
    test.each(ENDS_OF_A_DAY)('takes the local day from a calendar in a sheet', async (picked) => {
      openPicker();
      const done = await screen.findByRole('button', { name: 'Done' });
      const calendar = screen.UNSAFE_getByType(DateTimePicker).findByProps({ displayIOS: 'inline' });
      expect(calendar.props.date).toBe(SHOWN);
      calendar.props.onChange({ nativeEvent: { timestamp: picked.getTime(), utcOffset: 0 } });
      expect(onChange).toHaveBeenCalledWith('2020-02-29');
      fireEvent.press(done);
      expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
    });
  },
};

PLATFORMS[Platform.OS]();
