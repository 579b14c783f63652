import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { TouchableCard } from '../../../../components/atoms/Card';
import { Icon } from '../../../../components/atoms/Icon';
import { MIN_TOUCH_SIZE, spacing } from '../../../../theme';

/** Looks like the search field that it opens. */
export function SearchButton({ onPress }: { onPress: () => void }): ReactElement {
  const label = useTranslation().t('bookmarks.search.label');
  return (
    <TouchableCard aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={Search} color="secondaryText" />
      <AppText color="secondaryText" style={styles.label}>
        {label}
      </AppText>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  label: { flex: 1 },
});
