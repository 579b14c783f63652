import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup } from '../../../../components/molecules/MenuGroup';
import { ControlRow } from '../../../../components/molecules/MenuRow';
import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import { LANGUAGES } from '../../../../domain/questions/language';
import { APPEARANCES } from '../../../../domain/settings/settings';
import { usePreferences } from '../hooks/usePreferences';

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const [preferences, updatePreferences] = usePreferences();
  return (
    <MenuGroup title={t('settings.display.title')}>
      <ControlRow
        icon={Languages}
        title={t('settings.display.language')}
        detail={t('settings.display.languageDetail')}
      >
        <SegmentedControl
          aria-label={t('settings.display.language')}
          values={LANGUAGES}
          selectedValue={preferences.language}
          getLabel={language => t(`settings.display.languages.${language}`)}
          onChange={language => updatePreferences({ language })}
        />
      </ControlRow>
      <ControlRow icon={SunMoon} title={t('settings.display.appearance')}>
        <SegmentedControl
          aria-label={t('settings.display.appearance')}
          values={APPEARANCES}
          selectedValue={preferences.appearance}
          getLabel={appearance => t(`settings.display.appearances.${appearance}`)}
          onChange={appearance => updatePreferences({ appearance })}
        />
      </ControlRow>
    </MenuGroup>
  );
}
