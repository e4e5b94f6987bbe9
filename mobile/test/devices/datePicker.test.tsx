import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceAdaptersContext } from '@/devices/DeviceAdapters';
import { datePicker } from '@/devices/native/datePicker';
import { restoreLanguage } from '@/i18n/language';

import { createFakeDevices } from '../support/devices';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return (props: object) => <View testID="system-picker" {...props} />;
});

test('reports the chosen date once', async () => {
  await restoreLanguage();
  const onSelect = jest.fn();
  render(
    <DeviceAdaptersContext value={createFakeDevices()}>
      <datePicker.Dialog
        title="Deadline"
        value={new Date()}
        onSelect={onSelect}
        onCancel={jest.fn()}
      />
    </DeviceAdaptersContext>,
  );

  fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, new Date(2030, 0, 31));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect.mock.calls).toEqual([[new Date(2030, 0, 31)]]);
});
