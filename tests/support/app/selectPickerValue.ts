import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { flushUpdates } from './advanceTime';

/** Selects an option of the PickerField with this label. On iOS the wheel must be collapsed beforehand. */
export async function selectPickerValue(label: string, value: string): Promise<void> {
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: label }));
  }
  const picker = screen.getAllByLabelText(label).reduce((_previous, element) => element);
  fireEvent(picker, 'valueChange', value);
  await flushUpdates();
}
