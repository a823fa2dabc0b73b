import AsyncStorage from '@react-native-async-storage/async-storage';

import { NativeDateTimePicker } from '@/src/components/form/NativeDateTimePicker';
import { createDeviceBilling } from '@/src/services/billing/deviceBilling';
import { systemClock } from '@/src/services/clock';
import { deviceFileSystem } from '@/src/services/fileSystem/deviceFileSystem';
import { deviceScreenReader } from '@/src/services/screenReader';
import type { Services } from '@/src/services/services';
import { deviceSpeech } from '@/src/services/speech/deviceSpeech';

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    clock: systemClock,
    billing: createDeviceBilling(systemClock),
    fileSystem: deviceFileSystem,
    speech: deviceSpeech,
    screenReader: deviceScreenReader,
    DateTimePicker: NativeDateTimePicker,
  };
}
