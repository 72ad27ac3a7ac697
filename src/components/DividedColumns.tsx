import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { Row } from './Row';

/** Equally wide columns with a divider between them. A screen reader reads each column as one item. */
export function DividedColumns({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const columns = Children.toArray(children).filter(isValidElement);
  return (
    <Row gap="xs" align="stretch">
      {columns.map((column, columnIndex) => (
        <View key={column.key} accessible style={[styles.column, columnIndex > 0 && styles.divided]}>
          {column}
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1 },
  divided: { paddingLeft: spacing.md, borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
