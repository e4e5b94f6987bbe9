import { View } from 'react-native';

import type { DatePicker } from '@/devices/interfaces/datePicker';

/** Choose a date with `fireEvent(screen.getByTestId('date-picker'), 'select', date)`. */
export function createFakeDatePicker(): DatePicker {
  return { Dialog: (props) => <View testID="date-picker" {...props} /> };
}
