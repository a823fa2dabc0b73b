import type { Billing } from './billing/billing';
import type { Clock } from './clock';
import type { DateTimePickerComponent } from './dateTimePicker';
import type { FileSystem } from './fileSystem/fileSystem';
import type { ScreenReader } from './screenReader';
import type { Speech } from './speech/speech';
import type { KeyValueStorage } from './storage';

/** Everything that the entry point passes to `App`. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  billing: Billing;
  fileSystem: FileSystem;
  speech: Speech;
  screenReader: ScreenReader;
  DateTimePicker: DateTimePickerComponent;
}
