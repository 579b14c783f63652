import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { TapGuard } from '../../../components/atoms/TapGuard';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { SectionHeader } from '../../../components/molecules/SectionHeader';
import { Dialog } from '../../../components/organisms/Dialog';
import { pageStyles } from '../../../components/templates/pageStyles';
import { ScreenFrame } from '../../../components/templates/ScreenFrame';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useBottomGap } from '../../../hooks/useBottomInsets';
import { useFormatDate } from '../../../i18n';
import type { RootScreenProps } from '../../../navigation/types';
import { mockAttemptDeleted } from '../../../store/historySlice';
import { type MockHistoryEntry, selectMockHistory } from '../../../store/mockSelectors';
import { spacing } from '../../../theme';
import { AttemptRow } from './components/AttemptRow';
import { TrendCard } from './components/TrendCard';

interface DeleteDialogProps {
  entry: MockHistoryEntry;
  onClose: () => void;
}

function DeleteDialog({ entry, onClose }: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const date = useFormatDate()(entry.submittedAt, 'dateAndTime');
  const deleteAttempt = (): void => {
    dispatch(mockAttemptDeleted({ attemptId: entry.id }));
    onClose();
  };
  return (
    <Dialog
      title={t('mock.history.deleteTitle')}
      message={t('mock.history.deleteMessage', { date, percent: entry.percent })}
      actions={[
        { label: t('mock.history.delete'), variant: 'danger', onPress: deleteAttempt },
        { label: t('common.cancel'), variant: 'text', onPress: onClose },
      ]}
      onDismiss={onClose}
    />
  );
}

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
