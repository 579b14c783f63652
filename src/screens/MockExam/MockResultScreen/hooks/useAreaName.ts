import { useTranslation } from 'react-i18next';

import type { AreaScore } from '../../../../domain/mockExam/mockResult';
import { useLocalize } from '../../../../i18n';

export function useAreaName(): (area: AreaScore['area']) => string {
  const { t } = useTranslation();
  const localize = useLocalize();
  return area => (area === null ? t('mock.result.otherAreas') : localize(area.name));
}
