import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { TapGuard } from '../../../components/atoms/TapGuard';
import { ActionCard } from '../../../components/molecules/ActionCard';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { pageStyles } from '../../../components/templates/pageStyles';
import { ScreenFrame } from '../../../components/templates/ScreenFrame';
import type { Question } from '../../../domain/questions/question';
import { useTabBarClearance } from '../../../hooks/useBottomInsets';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useStartStudy } from '../../../hooks/useStartStudy';
import { selectBookmarkedQuestions } from '../../../store/bookmarkSelectors';
import { spacing } from '../../../theme';
import { BookmarkRow } from './components/BookmarkRow';
import { SearchButton } from './components/SearchButton';

export function BookmarksScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startStudy = useStartStudy();
  const questions = useFocusedSelector(selectBookmarkedQuestions);
  const paddingBottom = useTabBarClearance();
  // At a large text size the Japanese title would break inside the word.
  const titleVariant = useIsLargeText() ? 'heading' : 'title';
  const listRef = useRef<FlatList<Question>>(null);
  useScrollToTop(listRef);

  const openSearch = (): void => navigation.navigate('Search');

  return (
    <ScreenFrame>
      {/* A removal moves the next row under the finger. */}
      <TapGuard contentKey={String(questions.length)} style={styles.list}>
        <FlatList
          ref={listRef}
          data={questions}
          windowSize={5}
          renderItem={({ item }) => <BookmarkRow question={item} />}
          contentContainerStyle={[pageStyles.content, { paddingBottom }]}
          ListHeaderComponent={
            <View style={styles.header}>
              <AppText role="heading" variant={titleVariant}>
                {t('common.tabs.Bookmarks')}
              </AppText>
              <SearchButton onPress={openSearch} />
              {questions.length > 0 && (
                <ActionCard
                  icon={Bookmark}
                  title={t('bookmarks.savedCount', { count: questions.length })}
                  message={t('bookmarks.savedMessage')}
                  actionLabel={t('bookmarks.practise')}
                  onActionPress={() =>
                    startStudy({ kind: 'questions', questionIds: questions.map(({ id }) => id) })
                  }
                />
              )}
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              icon={Bookmark}
              title={t('bookmarks.empty.title')}
              message={t('bookmarks.empty.message')}
            >
              <Button variant="accent" label={t('bookmarks.empty.action')} onPress={openSearch} />
            </EmptyState>
          }
        />
      </TapGuard>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: spacing.md },
});
