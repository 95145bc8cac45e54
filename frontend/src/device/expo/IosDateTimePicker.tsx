/** The iOS date and time picker, in a sheet with Cancel and Done. */
import NativePicker from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { maxTime, minTime } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, Text, TouchableOpacity, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DateTimePickerProps } from '../dateTimePicker';

export default function IosDateTimePicker({
  title,
  value,
  appearance,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  // The native picker shows the nearest allowed date without reporting a change.
  const [selectedDate, setSelectedDate] = useState(() =>
    clamp(value, {
      start: pickerProps.minimumDate ?? minTime,
      end: pickerProps.maximumDate ?? maxTime,
    }),
  );
  const insets = useSafeAreaInsets();

  function renderButton(label: string, onPress: () => void): ReactElement {
    return (
      <TouchableOpacity accessibilityRole="button" style={styles.button} onPress={onPress}>
        <Text style={[styles.buttonLabel, { color: appearance.accent }]}>{label}</Text>
      </TouchableOpacity>
    );
  }

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable
        accessible={false}
        style={[styles.backdrop, { backgroundColor: appearance.backdrop }]}
        onPress={onCancel}
      />
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onCancel}
        style={[
          styles.sheet,
          { backgroundColor: appearance.surface, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          {renderButton('Cancel', onCancel)}
          <Text
            accessibilityRole="header"
            numberOfLines={1}
            style={[styles.title, { color: appearance.text }]}
          >
            {title}
          </Text>
          {renderButton('Done', () => onConfirm(selectedDate))}
        </View>
        <NativePicker
          {...pickerProps}
          value={selectedDate}
          display={pickerProps.mode === 'time' ? 'spinner' : 'inline'}
          themeVariant={appearance.isDark ? 'dark' : 'light'}
          accentColor={appearance.accent}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0 },
  sheet: {
    marginTop: 'auto',
    alignItems: 'center',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: 8 },
  title: { flex: 1, textAlign: 'center', fontSize: 17, fontWeight: '600' },
  button: { minHeight: 48, justifyContent: 'center', paddingHorizontal: 20 },
  buttonLabel: { fontSize: 17 },
});
