import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Icon, type LucideIcon } from '../atoms/Icon';

interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface PlanNoticeProps {
  icon: LucideIcon;
  message: string;
  detail?: string;
  action?: NoticeAction;
  secondaryAction?: NoticeAction;
}

/** A problem with the plan, and the one tap that solves it. */
export function PlanNotice({
  icon,
  message,
  detail,
  action,
  secondaryAction,
}: PlanNoticeProps): ReactElement {
  const styles = useStyles();
  useChangeAnnouncement(message);
  return (
    <View style={styles.notice}>
      <View style={styles.row}>
        <Icon icon={icon} color="warning" />
        <View style={styles.texts}>
          <AppText variant="note" weight="bold">
            {message}
          </AppText>
          {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
        </View>
      </View>
      {action && (
        <View style={styles.actions}>
          {secondaryAction && <Button {...secondaryAction} variant="surface" compact />}
          <Button {...action} compact />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.warningTint,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
}));
