import { App } from '@/app/App';
import { createDeviceServices } from '@/app/createDeviceServices';
import type { Services } from '@/src/services/services';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { browserFileSystem } from './browser/browserFileSystem';
import { browserScreenReader } from './browser/browserScreenReader';
import { createDevBilling } from './createDevBilling';

const deviceServices = createDeviceServices();
const browserServices = {
  fileSystem: browserFileSystem,
  screenReader: browserScreenReader,
  DateTimePicker: BrowserDateTimePicker,
};

const services: Services = {
  ...deviceServices,
  ...(Platform.OS === 'web' ? browserServices : {}),
  billing: createDevBilling(deviceServices),
};

registerRootComponent(() => <App services={services} />);
