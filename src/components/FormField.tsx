import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Row';

export interface FormFieldProps {
  label: string;
  /** Shown below the control unless there is an error. */
  hint?: string;
  error?: string;
  /** Text opposite the label, such as a character counter. */
  detail?: string;
  children: ReactNode;
}

/** A label, a control, and its hint or error. */
export function FormField({ label, hint, error, detail, children }: FormFieldProps) {
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <Row justify="space-between" isWrapping>
        <AppText weight="medium">{label}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </Row>
      {children}
      {message !== undefined && (
        <AppText
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="bodySmall"
          weight={error ? 'medium' : 'regular'}
          color={error ? 'error' : 'textSecondary'}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
