import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceAdaptersContext } from '@/devices/DeviceAdapters';
import { datePicker } from '@/devices/native/datePicker';
import { restoreLanguage } from '@/i18n/language';

import { createFakeDevices } from '../support/devices';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="system-picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const openAndroidDialog = jest.mocked(DateTimePickerAndroid.open);

function Picker({ onSelect }: { onSelect: (date: Date) => void }) {
  return (
    <DeviceAdaptersContext value={createFakeDevices()}>
      <datePicker.Dialog
        title="Deadline"
        value={new Date()}
        onSelect={onSelect}
        onCancel={jest.fn()}
      />
    </DeviceAdaptersContext>
  );
}

function chooseDate(date: Date): void {
  if (Platform.OS === 'android') {
    openAndroidDialog.mock.lastCall?.[0].onValueChange?.({} as never, date);
    return;
  }
  fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, date);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

beforeEach(async () => {
  openAndroidDialog.mockClear();
  await restoreLanguage();
});

test('reports the chosen date once', () => {
  const onSelect = jest.fn();
  render(<Picker onSelect={onSelect} />);

  chooseDate(new Date(2030, 0, 31));

  expect(onSelect.mock.calls).toEqual([[new Date(2030, 0, 31)]]);
});

test('does not open the Android dialog again when its parent renders', () => {
  render(<Picker onSelect={jest.fn()} />);
  openAndroidDialog.mockClear();

  screen.rerender(<Picker onSelect={jest.fn()} />);

  expect(openAndroidDialog).not.toHaveBeenCalled();
});
