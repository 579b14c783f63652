import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { bookmarkChanged } from '../../store/historySlice';
import { selectIsBookmarked } from '../../store/selectors';
import { IconButton } from '../atoms/IconButton';

export function BookmarkButton({ questionId }: { questionId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isBookmarked = useAppSelector(state => selectIsBookmarked(state, questionId));
  return (
    <IconButton
      icon={Bookmark}
      color={isBookmarked ? 'text' : 'secondaryText'}
      fill={isBookmarked ? 'accent' : undefined}
      aria-label={t(isBookmarked ? 'study.removeBookmark' : 'study.addBookmark')}
      onPress={() => dispatch(bookmarkChanged({ questionId, bookmarked: !isBookmarked }))}
    />
  );
}
