import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../../components/atoms/IconButton';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { undoRequested } from '../../../../store/sessionSlice';

export function UndoButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <IconButton
      icon={Undo2}
      color="secondaryText"
      aria-label={t('study.undoAnswer')}
      onPress={() => dispatch(undoRequested())}
    />
  );
}
