import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

/** Draws a divider between its children. For short lists; long ones use FlashList. */
export function DividedList({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, rowIndex) => (
        <View key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </View>
      ))}
    </View>
  );
}
