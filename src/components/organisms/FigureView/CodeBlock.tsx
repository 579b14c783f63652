import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CodeFigure } from '../../../domain/questions/figure';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { AppText } from '../../atoms/AppText';
import { tokenizeCode } from './codeTokens';
import { HorizontalScroller } from './HorizontalScroller';

export function CodeBlock({ figure }: { figure: CodeFigure }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <HorizontalScroller>
        {() => (
          <AppText variant="note" font="monospace" color="codeText" style={styles.code}>
            {tokenizeCode(figure).map(({ text, isKeyword }, index) =>
              isKeyword ? (
                <AppText key={index} variant="note" font="monospace" color="codeKeyword">
                  {text}
                </AppText>
              ) : (
                text
              ),
            )}
          </AppText>
        )}
      </HorizontalScroller>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: {
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.codeBackground,
  },
  code: { paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
}));
