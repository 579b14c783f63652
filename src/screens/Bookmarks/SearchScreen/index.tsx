import isEqual from 'lodash/isEqual';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useDeferredValue, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { KeyboardAvoider } from '../../../components/atoms/KeyboardAvoider';
import { TapGuard } from '../../../components/atoms/TapGuard';
import { pageStyles } from '../../../components/templates/pageStyles';
import { ScreenFooter } from '../../../components/templates/ScreenFooter';
import { ScreenFrame } from '../../../components/templates/ScreenFrame';
import type { Question } from '../../../domain/questions/question';
import { NO_FILTERS } from '../../../domain/search/questionFilters';
import { useChangeAnnouncement } from '../../../hooks/useAnnouncement';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useStartStudy } from '../../../hooks/useStartStudy';
import { selectSearchResults } from '../../../store/searchSelectors';
import { FilterChips } from './components/FilterChips';
import { NoResults } from './components/NoResults';
import { ResultRow } from './components/ResultRow';
import { SearchBar } from './components/SearchBar';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const startStudy = useStartStudy();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  // The typed character is drawn before the rows that match it.
  const deferredQuery = useDeferredValue(query);
  const questions = useFocusedSelector(state => selectSearchResults(state, deferredQuery, filters));
  const resultCountLabel = t('common.questionCount', { count: questions.length });
  const listRef = useRef<FlatList<Question>>(null);

  useChangeAnnouncement(resultCountLabel);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [deferredQuery]);

  const startPractice = (): void => {
    Keyboard.dismiss();
    startStudy({ kind: 'questions', questionIds: questions.map(({ id }) => id) });
  };

  return (
    <KeyboardAvoider style={styles.fill}>
      <ScreenFrame>
        <SearchBar query={query} onQueryChange={setQuery} />
        {/* A change of results moves another control under the finger. */}
        <TapGuard contentKey={String(questions.length)} style={styles.fill}>
          <FlatList
            ref={listRef}
            data={questions}
            renderItem={({ item }) => <ResultRow question={item} />}
            windowSize={5}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[pageStyles.content, styles.content]}
            ListHeaderComponent={
              <View>
                <FilterChips filters={filters} onChange={setFilters} />
                <AppText role="status" variant="caption" color="secondaryText">
                  {resultCountLabel}
                </AppText>
              </View>
            }
            ListEmptyComponent={
              isEqual(filters, NO_FILTERS) ? (
                <NoResults cause="query" onClear={() => setQuery('')} />
              ) : (
                <NoResults cause="filters" onClear={() => setFilters(NO_FILTERS)} />
              )
            }
          />
          <ScreenFooter>
            {questions.length > 0 && (
              <Button
                variant="accent"
                icon={Play}
                label={t('bookmarks.search.practise', { total: questions.length })}
                onPress={startPractice}
              />
            )}
          </ScreenFooter>
        </TapGuard>
      </ScreenFrame>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingTop: 0 },
});
