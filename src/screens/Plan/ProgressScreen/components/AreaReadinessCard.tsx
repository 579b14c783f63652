import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { PassLineRow } from '../../../../components/molecules/PassLineRow';
import { PendingReadiness } from '../../../../components/molecules/PendingReadiness';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { ReadinessMethodLink } from '../../../../components/organisms/ReadinessMethodLink';
import { PASS_LINE_PERCENT } from '../../../../domain/mockExam/mockAttempt';
import type { AreaReadiness } from '../../../../domain/plan/readiness';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { useLocalize } from '../../../../i18n';
import { selectReadiness } from '../../../../store/planSelectors';
import { spacing } from '../../../../theme';

function AreaRow({ area, percent }: AreaReadiness): ReactElement {
  const { t } = useTranslation();
  const name = useLocalize()(area.name);
  return (
    <PassLineRow
      name={name}
      percent={percent}
      aria-label={t('progress.areas.label', { area: name, percent })}
    />
  );
}

export function AreaReadinessCard(): ReactElement {
  const { t } = useTranslation();
  const { isVisible, percent, seenCount, areas } = useFocusedSelector(selectReadiness);
  return (
    <Card style={styles.card}>
      <View>
        <SectionHeader title={t('progress.areas.title')} />
        {isVisible && (
          <AppText variant="caption" color="secondaryText">
            {t('progress.areas.summary', { percent, passLine: PASS_LINE_PERCENT })}
          </AppText>
        )}
      </View>
      {isVisible ? (
        areas.map(areaReadiness => <AreaRow key={areaReadiness.area.id} {...areaReadiness} />)
      ) : (
        <PendingReadiness seenCount={seenCount} />
      )}
      <ReadinessMethodLink />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
});
