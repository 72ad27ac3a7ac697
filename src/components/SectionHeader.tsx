import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface SectionHeaderProps {
  title: string;
  icon?: IconName;
  /** Secondary text at the right edge. */
  detail?: string;
  /** A control at the right edge. */
  children?: ReactNode;
}

export function SectionHeader({ title, icon, detail, children }: SectionHeaderProps) {
  return (
    <Row justify="space-between" isWrapping>
      <Row style={styles.shrinking}>
        {icon && <Icon name={icon} />}
        <AppText role="heading" variant="sectionLabel" color="textSecondary" style={styles.shrinking}>
          {title}
        </AppText>
      </Row>
      {detail !== undefined && (
        <AppText variant="bodySmall" color="textSecondary" style={styles.shrinking}>
          {detail}
        </AppText>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
