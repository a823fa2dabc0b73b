import { createMemoryServices, type MemoryServicesOptions } from '@/dev/createMemoryServices';
import { NativeDateTimePicker } from '@/src/components/form/NativeDateTimePicker';

import { FakeFileSystem } from './FakeFileSystem';
import { FakeSpeech } from './FakeSpeech';

export type TestServices = ReturnType<typeof createTestServices>;

export function createTestServices(options: MemoryServicesOptions = {}) {
  return {
    ...createMemoryServices(options),
    fileSystem: new FakeFileSystem(),
    speech: new FakeSpeech(),
    screenReader: { announceText: jest.fn(), focusView: jest.fn() },
    DateTimePicker: NativeDateTimePicker,
  };
}
