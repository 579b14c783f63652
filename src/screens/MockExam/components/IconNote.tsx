import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Icon, type LucideIcon } from '../../../components/atoms/Icon';
import { type ColorName, spacing } from '../../../theme';

interface IconNoteProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
}

export function IconNote({ icon, text, color = 'secondaryText' }: IconNoteProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icon} size={18} color={color} />
      </View>
      <AppText variant="note" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
