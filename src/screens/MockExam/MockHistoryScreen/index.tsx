import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { TapGuard } from '../../../components/atoms/TapGuard';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { SectionHeader } from '../../../components/molecules/SectionHeader';
import { pageStyles } from '../../../components/templates/pageStyles';
import { ScreenFrame } from '../../../components/templates/ScreenFrame';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useBottomGap } from '../../../hooks/useBottomInsets';
import type { RootScreenProps } from '../../../navigation/types';
import { type MockHistoryEntry, selectMockHistory } from '../../../store/mockSelectors';
import { spacing } from '../../../theme';
import { AttemptRow } from './components/AttemptRow';
import { DeleteDialog } from './components/DeleteDialog';
import { TrendCard } from './components/TrendCard';

export function MockHistoryScreen({ navigation }: RootScreenProps<'MockHistory'>): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomGap();
  const history = useAppSelector(selectMockHistory);
  const [entryToDelete, setEntryToDelete] = useState<MockHistoryEntry | null>(null);

  const listHeader = (
    <View style={styles.listHeader}>
      <TrendCard history={history} />
      <SectionHeader title={t('mock.history.attemptsTitle')} detail={t('mock.history.swipeHint')} />
    </View>
  );
  const emptyState = (
    <EmptyState
      icon={Timer}
      title={t('mock.history.emptyTitle')}
      message={t('mock.history.emptyMessage')}
    >
      <Button
        variant="accent"
        label={t('mock.home.firstPrompt')}
        onPress={() => navigation.navigate('MockSetup', undefined, { pop: true })}
      />
    </EmptyState>
  );

  return (
    <ScreenFrame>
      <ScreenHeader title={t('mock.history.title')} />
      <TapGuard contentKey={entryToDelete?.id} style={styles.page}>
        <FlatList
          data={history}
          initialNumToRender={5}
          windowSize={5}
          contentContainerStyle={[pageStyles.content, styles.list, { paddingBottom }]}
          ListHeaderComponent={history.length > 0 ? listHeader : null}
          ListEmptyComponent={emptyState}
          renderItem={({ item }) => <AttemptRow entry={item} onDelete={setEntryToDelete} />}
        />
      </TapGuard>
      {entryToDelete && (
        <DeleteDialog entry={entryToDelete} onClose={() => setEntryToDelete(null)} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  list: { gap: 0 },
  listHeader: { gap: spacing.xl, paddingBottom: spacing.sm },
});
