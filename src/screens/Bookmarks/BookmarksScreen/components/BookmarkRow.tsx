import Bookmark from 'lucide-react-native/icons/bookmark';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../../components/atoms/IconButton';
import { useShowToast } from '../../../../components/organisms/Toast';
import type { Question } from '../../../../domain/questions/question';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { useLocalize } from '../../../../i18n';
import { bookmarkChanged } from '../../../../store/historySlice';
import { QuestionListItem } from '../../components/QuestionListItem';

export const BookmarkRow = memo(({ question }: { question: Question }): ReactElement => {
  const { t } = useTranslation();
  const localize = useLocalize();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  const setBookmarked = (bookmarked: boolean): void => {
    dispatch(bookmarkChanged({ questionId: question.id, bookmarked }));
  };

  const removeBookmark = (): void => {
    setBookmarked(false);
    showToast({
      message: t('bookmarks.removed'),
      action: { label: t('common.undo'), onPress: () => setBookmarked(true) },
    });
  };

  return (
    <QuestionListItem
      question={question}
      action={
        <IconButton
          icon={Bookmark}
          fill="accent"
          aria-label={t('bookmarks.removeLabel', { stem: localize(question.stem) })}
          onPress={removeBookmark}
        />
      }
    />
  );
});
