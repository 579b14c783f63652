import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { Skeleton } from '../../../components/atoms/Skeleton';
import { TapGuard } from '../../../components/atoms/TapGuard';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { pageStyles } from '../../../components/templates/pageStyles';
import { ScreenFooter } from '../../../components/templates/ScreenFooter';
import type { MockResult } from '../../../domain/mockExam/mockResult';
import { useStartStudy } from '../../../hooks/useStartStudy';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { NavyHeaderFrame } from '../components/NavyHeaderFrame';
import { ResultList } from './components/ResultList';
import { ShareButton } from './components/ShareButton';
import { useMockResult } from './hooks/useMockResult';

function ResultSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[pageStyles.content, styles.skeleton]}
    >
      <Skeleton height={280} />
      <Skeleton height={220} />
      <Skeleton height={110} />
    </View>
  );
}

function ResultLoadError({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={pageStyles.content}>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('mock.result.loadErrorTitle')}
        message={t('mock.result.loadErrorMessage')}
      >
        <Button variant="accent" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

function ResultPage({ result }: { result: MockResult }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startStudy = useStartStudy();
  const questionIds = result.missedItems.map(item => item.questionId);
  return (
    <TapGuard style={styles.page}>
      <ResultList result={result} />
      <ScreenFooter>
        {questionIds.length > 0 ? (
          <Button
            variant="accent"
            label={t('mock.result.reviewMissed')}
            onPress={() => startStudy({ kind: 'questions', questionIds })}
          />
        ) : (
          <Button variant="accent" label={t('common.done')} onPress={() => navigation.goBack()} />
        )}
      </ScreenFooter>
    </TapGuard>
  );
}

export function MockResultScreen({ route }: RootScreenProps<'MockResult'>): ReactElement {
  const { t } = useTranslation();
  const { state, retry } = useMockResult(route.params.attemptId);
  return (
    <NavyHeaderFrame
      header={
        <ScreenHeader
          color="onNavy"
          title={t('mock.result.title')}
          action={state.phase === 'ready' && <ShareButton result={state.result} />}
        />
      }
    >
      {state.phase === 'loading' && <ResultSkeleton />}
      {state.phase === 'failed' && <ResultLoadError onRetry={retry} />}
      {state.phase === 'ready' && <ResultPage result={state.result} />}
    </NavyHeaderFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  skeleton: { paddingTop: spacing.lg },
});
