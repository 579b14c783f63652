import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '../../../components/atoms/Skeleton';
import { pageStyles } from '../../../components/templates/pageStyles';
import { ScreenFrame } from '../../../components/templates/ScreenFrame';

/** The shape of Home, shown if loading outlasts the splash screen. */
export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={pageStyles.content}
      >
        <Skeleton height={52} width="55%" />
        <Skeleton height={172} />
        <Skeleton height={136} />
        <Skeleton height={136} />
        <Skeleton height={84} />
      </View>
    </ScreenFrame>
  );
}
