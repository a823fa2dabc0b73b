import { ConfirmDialog } from '@/src/components/dialogs/ConfirmDialog';
import type { DateTimePickerProps } from '@/src/services/dateTimePicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { type ReactElement, useState } from 'react';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Stands in for the native picker, which has no browser implementation. */
export function BrowserDateTimePicker({
  title,
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const inputFormat = INPUT_FORMATS[mode];
  const [text, setText] = useState(format(initialValue, inputFormat));
  return (
    <ConfirmDialog
      title={title}
      confirmLabel="Done"
      onConfirm={() => (text ? onConfirm(parse(text, inputFormat, initialValue)) : onDismiss())}
      onCancel={onDismiss}
    >
      <input
        type={mode}
        value={text}
        min={minimumDate && format(minimumDate, inputFormat)}
        max={maximumDate && format(maximumDate, inputFormat)}
        onChange={(event) => setText(event.target.value)}
        style={{ padding: 12, fontSize: 18 }}
      />
    </ConfirmDialog>
  );
}
