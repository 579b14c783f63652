import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../../hooks/useServices';
import { useLanguage } from '../../../../i18n';
import type { TimePickerProps } from '../../../../services/timePicker';
import { useTheme } from '../../../../theme';
import { getFontFamily } from '../../../../theme/typography';

/** The phone's time picker in the app's language and theme. */
export function ReminderTimePicker(
  props: Pick<TimePickerProps, 'time' | 'onConfirm' | 'onCancel'>,
): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const language = useLanguage();
  return (
    <TimePicker
      {...props}
      language={language}
      labels={{
        title: t('settings.reminder.time'),
        confirm: t('common.done'),
        cancel: t('common.cancel'),
      }}
      appearance={{
        colorScheme,
        fontFamily: getFontFamily(language, 'bold'),
        surfaceColor: colors.surface,
        borderColor: colors.border,
        textColor: colors.text,
        accentColor: colors.accent,
        onAccentColor: colors.onAccent,
      }}
    />
  );
}
