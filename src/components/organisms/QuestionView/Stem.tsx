import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalizedText } from '../../../domain/questions/language';
import { splitStem } from '../../../domain/questions/stemParts';
import { useLanguage } from '../../../i18n';
import { AppText } from '../../atoms/AppText';

/** Memoized, so that choosing an answer does not split and lay out the stem again. */
export const Stem = memo(({ stem }: { stem: LocalizedText }): ReactElement => {
  return (
    <AppText role="heading" variant="stem">
      {splitStem(stem, useLanguage()).map(({ text, role }, index) => (
        <AppText
          key={index}
          variant="stem"
          weight={role === 'context' ? 'regular' : 'bold'}
          color={role === 'negation' ? 'danger' : 'text'}
          style={role === 'negation' && styles.negation}
        >
          {text}
        </AppText>
      ))}
    </AppText>
  );
});

const styles = StyleSheet.create({
  negation: { textDecorationLine: 'underline' },
});
