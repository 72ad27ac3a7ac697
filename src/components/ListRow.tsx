import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { RowTexts } from './RowTexts';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Drawn in a disc. Use `leading` for anything else. */
  icon?: IconName;
  leading?: ReactNode;
  /** Secondary text before the chevron. */
  detail?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, leading, detail, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {icon && (
        <IconDisc>
          <Icon name={icon} />
        </IconDisc>
      )}
      {leading}
      <RowTexts title={title} subtitle={subtitle} />
      {detail ? (
        <AppText color="textSecondary" align="right" style={styles.detail}>
          {detail}
        </AppText>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-right" size={20} color="textSecondary" />)}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  detail: { maxWidth: '40%' },
});
