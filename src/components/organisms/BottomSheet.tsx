import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useBottomGap } from '../../hooks/useBottomInsets';
import { useWindowInsets } from '../../hooks/useWindowInsets';
import { contentColumn, createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';
import { Reveal } from '../atoms/Reveal';
import { ModalLayer } from './ModalLayer';

interface BottomSheetProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
}

/** A sheet from the bottom edge. It is open while it is mounted. */
export function BottomSheet({
  title,
  onDismiss,
  children,
  footer,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useWindowInsets();
  const paddingBottom = useBottomGap();
  return (
    <ModalLayer
      aria-label={title}
      onDismiss={onDismiss}
      style={[styles.layer, { paddingTop: top + spacing.xl }]}
    >
      <Reveal style={[styles.sheet, { paddingBottom }]}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon={X}
            color="secondaryText"
            aria-label={t('common.close')}
            onPress={onDismiss}
          />
        </View>
        <ScrollView
          tabIndex={0}
          style={styles.scroll}
          contentContainerStyle={styles.content}
          alwaysBounceVertical={false}
        >
          {children}
        </ScrollView>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </Reveal>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: { justifyContent: 'flex-end' },
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
