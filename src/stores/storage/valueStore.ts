import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/src/services/storage';
import { createTaskQueue } from '@/src/utils/createTaskQueue';

import type { LoadableState } from './loadableState';

/** Each write action awaits the load, writes, then sets state. It rejects if the load or the write fails. */
export interface ValueState<Value> extends LoadableState {
  /** `null` when nothing is stored. */
  value: Value | null;
  /** True from the reset of an invalid stored value until the next write. */
  wasReset: boolean;
  setValue(value: Value | null): Promise<void>;
  updateValue(getNextValue: (value: Value | null) => Value | null): Promise<void>;
}

export type ValueStore<Value> = StoreApi<ValueState<Value>>;

/** Creates a store for one JSON value. An invalid stored value is copied to `corrupt:<key>` and reset. */
export function createValueStore<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): ValueStore<Value> {
  const enqueueTask = createTaskQueue();

  async function readValue(): Promise<Pick<ValueState<Value>, 'value' | 'wasReset'>> {
    const json = await storage.getItem(key);
    if (json === null) {
      return { value: null, wasReset: false };
    }
    try {
      return { value: schema.parse(JSON.parse(json)), wasReset: false };
    } catch {
      await storage.setItem(`corrupt:${key}`, json);
      await storage.removeItem(key);
      return { value: null, wasReset: true };
    }
  }

  function writeValue(value: Value | null): Promise<void> {
    return value === null
      ? storage.removeItem(key)
      : storage.setItem(key, JSON.stringify(schema.parse(value)));
  }

  return createStore<ValueState<Value>>((set, get) => {
    async function ensureLoaded(): Promise<void> {
      if (get().status === 'loaded') {
        return;
      }
      try {
        set({ ...(await readValue()), status: 'loaded' });
      } catch (error) {
        set({ status: 'failed' });
        throw error;
      }
    }

    return {
      status: 'pending',
      value: null,
      wasReset: false,
      loadState: () => enqueueTask(ensureLoaded).catch(() => undefined),
      setValue: (value) => get().updateValue(() => value),
      updateValue: (getNextValue) =>
        enqueueTask(async () => {
          await ensureLoaded();
          const value = getNextValue(get().value);
          await writeValue(value);
          set({ value, wasReset: false });
        }),
    };
  });
}
