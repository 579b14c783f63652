import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { StackScreen } from '../../../components/templates/StackScreen';

/** Replaces the navigator after a render error. The store, and so every answer, lives on. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('recovery.crash.title')}
        message={t('recovery.crash.message')}
      >
        <Button
          variant="accent"
          label={t('recovery.crash.restart')}
          onPress={() => resetErrorBoundary()}
        />
      </EmptyState>
    </StackScreen>
  );
}
