import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Icon } from '../../../../components/atoms/Icon';
import { IconButton } from '../../../../components/atoms/IconButton';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { preferencesChanged } from '../../../../store/settingsSlice';
import { createThemedStyles, radii, spacing } from '../../../../theme';

export function DisclaimerBanner(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.banner}>
      <Icon icon={Info} color="secondaryText" />
      <AppText variant="caption" style={styles.message}>
        {t('home.disclaimer.message')}
      </AppText>
      <IconButton
        icon={X}
        color="secondaryText"
        aria-label={t('home.disclaimer.dismiss')}
        onPress={() => dispatch(preferencesChanged({ disclaimerDismissed: true }))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.tint,
  },
  message: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.md },
}));
