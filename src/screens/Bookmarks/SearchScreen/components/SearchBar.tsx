import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../../components/atoms/IconButton';
import { TextField } from '../../../../components/atoms/TextField';
import { BackButton } from '../../../../components/molecules/BackButton';
import { contentColumn, spacing } from '../../../../theme';

interface SearchBarProps {
  query: string;
  onQueryChange: (query: string) => void;
}

/** The field takes the position of a title, which leaves more rows above the keyboard. */
export function SearchBar({ query, onQueryChange }: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <BackButton />
      <View style={styles.field}>
        <TextField
          icon={Search}
          aria-label={t('bookmarks.search.label')}
          placeholder={t('bookmarks.search.placeholder')}
          value={query}
          onChangeText={onQueryChange}
          autoFocus
          autoCapitalize="none"
          enterKeyHint="search"
          accessory={
            query !== '' && (
              <IconButton
                icon={X}
                color="secondaryText"
                aria-label={t('bookmarks.search.clear')}
                onPress={() => onQueryChange('')}
              />
            )
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingRight: spacing.lg,
  },
  field: { flex: 1 },
});
