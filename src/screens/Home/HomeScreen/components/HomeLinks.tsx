import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { TouchableCard } from '../../../../components/atoms/Card';
import { Icon, type LucideIcon } from '../../../../components/atoms/Icon';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { spacing } from '../../../../theme';

interface LinkTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function LinkTile({ icon, label, onPress }: LinkTileProps): ReactElement {
  return (
    <TouchableCard
      aria-label={label}
      onPress={onPress}
      style={useIsLargeText() ? styles.wideTile : styles.tile}
    >
      <Icon icon={icon} />
      <AppText variant="caption" weight="bold">
        {label}
      </AppText>
    </TouchableCard>
  );
}

export function HomeLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <LinkTile
        icon={ChartColumn}
        label={t('progress.title')}
        onPress={() => navigation.navigate('Progress')}
      />
      <LinkTile
        icon={LayoutGrid}
        label={t('common.tabs.Heatmap')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Heatmap' })}
      />
      <LinkTile
        icon={Settings}
        label={t('common.tabs.Settings')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  wideTile: { width: '100%', flexDirection: 'row', alignItems: 'center' },
});
