import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** A dialog that is open for as long as it is mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
