import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerComponent, DateTimePickerProps } from '@/src/services/dateTimePicker';

import { ConfirmDialog } from '../dialogs/ConfirmDialog';

const MONDAY = 1;

function AndroidPicker({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  // Opened once per mount: opening it again on a re-render would reset the user's selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      minimumDate,
      maximumDate,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, value) => onConfirm(value),
      onDismiss,
      // Without this, a dialog that fails to open stays mounted and the field ignores further presses.
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

/** On iOS the picker is an inline view, so the app supplies the dialog. */
function IosPicker({
  title,
  initialValue,
  onConfirm,
  onDismiss,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  return (
    <ConfirmDialog title={title} confirmLabel="Done" onConfirm={() => onConfirm(value)} onCancel={onDismiss}>
      <DateTimePicker
        {...pickerProps}
        testID="date-time-picker"
        display="spinner"
        locale="en-GB"
        value={value}
        onValueChange={(_event, nextValue) => setValue(nextValue)}
        style={styles.picker}
      />
    </ConfirmDialog>
  );
}

export const NativeDateTimePicker: DateTimePickerComponent =
  Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
