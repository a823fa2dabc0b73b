import { z } from 'zod';

import { MemoryStorage } from '@/dev/MemoryStorage';

import { createValueStore } from '../valueStore';

function createCounter(storedJson) {
  const storage = new MemoryStorage([['counter', storedJson]]);
  return { storage, store: createValueStore(storage, 'counter', z.number()) };
}

describe('createValueStore', () => {
  it('applies overlapping updates in order', async () => {
    const { storage, store } = createCounter('1');
    const { updateValue } = store.getState();

    await Promise.all([updateValue((count) => count + 1), updateValue((count) => count * 10)]);

    expect(storage.entries.get('counter')).toBe('20');
  });

  it('removes the key when the value is set to null', async () => {
    const { storage, store } = createCounter('1');

    await store.getState().setValue(null);

    expect(storage.entries.has('counter')).toBe(false);
  });

  it('does not overwrite a value that it failed to read', async () => {
    const { storage, store } = createCounter('1');
    storage.injectFailure('read');

    await expect(store.getState().setValue(2)).rejects.toThrow('Injected read failure');

    expect(storage.entries.get('counter')).toBe('1');
  });

  it('keeps its state when a write fails', async () => {
    const { storage, store } = createCounter('1');
    storage.injectFailure('write');

    await expect(store.getState().setValue(2)).rejects.toThrow('Injected write failure');

    expect(store.getState().value).toBe(1);
  });

  it.each(['{"truncated', '"not a number"'])(
    'moves the invalid value %s to a corrupt: key',
    async (invalidJson) => {
      const { storage, store } = createCounter(invalidJson);

      await store.getState().loadState();

      expect([...storage.entries]).toEqual([['corrupt:counter', invalidJson]]);
    },
  );

  it('keeps an invalid value whose copy cannot be written', async () => {
    const { storage, store } = createCounter('{"truncated');
    storage.injectFailure('write', 'corrupt:');

    await store.getState().loadState();

    expect(storage.entries.get('counter')).toBe('{"truncated');
  });
});
