import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalizedText } from '../../../domain/questions/language';
import { NEGATIVE_STEM_PHRASE } from '../../../domain/questions/question';
import { useLocalize } from '../../../i18n';
import { AppText } from '../../atoms/AppText';

export function Stem({ stem }: { stem: LocalizedText }): ReactElement {
  const localize = useLocalize();
  const negativePhrase = localize(NEGATIVE_STEM_PHRASE);
  const [firstPart, ...laterParts] = localize(stem).split(negativePhrase);
  return (
    <AppText role="heading" variant="stem">
      {firstPart}
      {laterParts.length > 0 && (
        <AppText variant="stem" color="danger" style={styles.negativePhrase}>
          {negativePhrase}
        </AppText>
      )}
      {laterParts.join(negativePhrase)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  negativePhrase: { textDecorationLine: 'underline' },
});
