import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { EmptyState } from '../../../../components/molecules/EmptyState';

interface NoResultsProps {
  /** What the button clears. */
  cause: 'filters' | 'query';
  onClear: () => void;
}

export function NoResults({ cause, onClear }: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('bookmarks.search.noResults.title')}
      message={t(`bookmarks.search.noResults.${cause}.message`)}
    >
      <Button
        variant="tinted"
        label={t(`bookmarks.search.noResults.${cause}.action`)}
        onPress={onClear}
      />
    </EmptyState>
  );
}
