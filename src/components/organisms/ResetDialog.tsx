import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isResetConfirmed, RESET_KEYWORD } from '../../domain/settings/resetConfirmation';
import { useAppDispatch } from '../../hooks/useAppStore';
import { resetProgress } from '../../store/dataThunks';
import { reportError } from '../../store/errorThunks';
import { spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { TextField } from '../atoms/TextField';
import { Callout } from '../molecules/Callout';
import { Dialog } from './Dialog';
import { useShowToast } from './Toast';

/**
 * Deletes the progress once the keyword is typed. Mount it outside any `ScrollView`, which would
 * consume the first tap to dismiss the keyboard.
 */
export function ResetDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [typedText, setTypedText] = useState('');
  const [phase, setPhase] = useState<'editing' | 'resetting' | 'failed'>('editing');
  const isResetting = phase === 'resetting';
  const fieldLabel = t('settings.reset.fieldLabel', { keyword: RESET_KEYWORD });

  async function confirmReset(): Promise<void> {
    setPhase('resetting');
    try {
      await dispatch(resetProgress());
    } catch (error) {
      setPhase('failed');
      dispatch(reportError('reset', error));
      return;
    }
    onClose();
    showToast({ icon: CircleCheck, message: t('settings.reset.succeeded') });
  }

  function cancelReset(): void {
    if (!isResetting) {
      onClose();
    }
  }

  return (
    <Dialog
      title={t('settings.reset.question')}
      message={t('settings.reset.consequence')}
      contentKey={phase}
      onDismiss={cancelReset}
      actions={[
        {
          label: t(isResetting ? 'settings.reset.running' : 'settings.reset.confirm'),
          variant: 'danger',
          disabled: isResetting || !isResetConfirmed(typedText),
          onPress: confirmReset,
        },
        { label: t('common.cancel'), variant: 'text', onPress: cancelReset },
      ]}
    >
      <View style={styles.field}>
        <AppText variant="note" weight="bold">
          {fieldLabel}
        </AppText>
        <TextField
          aria-label={fieldLabel}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          returnKeyType="done"
        />
      </View>
      {phase === 'failed' && <Callout tone="danger" message={t('settings.reset.failed')} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
