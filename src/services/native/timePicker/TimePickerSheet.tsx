import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TimePickerProps } from '../../timePicker';
import { formatPickerDate, parsePickerDate, PICKER_TIME_ZONE } from './pickerDate';

const SHEET_MARGIN = 12;
/** Beyond this scale the sheet, whose wheels cannot scroll with it, outgrows a small phone. */
const MAX_FONT_SCALE = 2;

/** The iOS wheels, which have no container or buttons of their own, in a modal sheet. */
export function TimePickerSheet({
  time,
  language,
  labels,
  appearance,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const [date, setDate] = useState(() => parsePickerDate(time));
  const insets = useSafeAreaInsets();
  const { fontFamily, textColor } = appearance;

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.overlay, { paddingBottom: Math.max(insets.bottom, SHEET_MARGIN) }]}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View
          aria-modal
          onAccessibilityEscape={onCancel}
          style={[styles.sheet, { backgroundColor: appearance.surfaceColor }]}
        >
          <Text
            role="heading"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.title, { fontFamily, color: textColor }]}
          >
            {labels.title}
          </Text>
          <DateTimePicker
            mode="time"
            display="spinner"
            value={date}
            timeZoneName={PICKER_TIME_ZONE}
            locale={language}
            themeVariant={appearance.colorScheme}
            onValueChange={(_event, selectedDate) => setDate(selectedDate)}
            style={styles.wheels}
          />
          <View style={styles.buttonRow}>
            <SheetButton
              label={labels.cancel}
              fontFamily={fontFamily}
              textColor={textColor}
              backgroundColor={appearance.surfaceColor}
              borderColor={appearance.borderColor}
              onPress={onCancel}
            />
            <SheetButton
              label={labels.confirm}
              fontFamily={fontFamily}
              textColor={appearance.onAccentColor}
              backgroundColor={appearance.accentColor}
              borderColor={appearance.accentColor}
              onPress={() => onConfirm(formatPickerDate(date))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

interface SheetButtonProps {
  label: string;
  fontFamily: string;
  textColor: string;
  backgroundColor: string;
  borderColor: string;
  onPress: () => void;
}

function SheetButton({
  label,
  fontFamily,
  textColor,
  backgroundColor,
  borderColor,
  onPress,
}: SheetButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor, borderColor },
        pressed && styles.pressedButton,
      ]}
    >
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.buttonLabel, { fontFamily, color: textColor }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SHEET_MARGIN,
    backgroundColor: 'rgba(8, 12, 28, 0.6)',
  },
  sheet: {
    width: '100%',
    maxWidth: 420,
    gap: 8,
    padding: 16,
    borderRadius: 20,
    overflow: 'hidden',
  },
  title: { paddingTop: 8, fontSize: 18, textAlign: 'center' },
  wheels: { alignSelf: 'center' },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  button: {
    flexGrow: 1,
    minWidth: 120,
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: 16,
  },
  pressedButton: { opacity: 0.7 },
  buttonLabel: { fontSize: 16, textAlign: 'center' },
});
