import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { DeviceValue, KeyValueStore } from './device';

export interface StoredValueDefinition<Value> {
  key: string;
  /** The format version. A release that changes `schema` raises it and migrates older values. */
  version: number;
  schema: z.ZodType<Value>;
  /** Used until `load` finishes, and when nothing readable is stored. */
  initialValue: Value;
}

/** An observable value that is kept on the phone. Writes reach storage in call order. */
export interface StoredValue<Value> extends DeviceValue<Value> {
  load: () => Promise<void>;
  /** Publishes the value at once, then writes it. */
  set: (value: Value) => Promise<void>;
  /** Writes the value, and publishes it only once it is safe on the phone. */
  commit: (value: Value) => Promise<void>;
}

export function createStoredValue<Value>(
  storage: KeyValueStore,
  { key, version, schema, initialValue }: StoredValueDefinition<Value>,
): StoredValue<Value> {
  const envelopeSchema = z.object({ version: z.literal(version), value: schema });
  const store = createStore(() => ({ value: initialValue }));
  let latestWrite: Promise<unknown> = Promise.resolve();

  function writeValue(value: Value): Promise<void> {
    const write = latestWrite.then(() => storage.setItem(key, JSON.stringify({ version, value })));
    latestWrite = Promise.allSettled([write]);
    return write;
  }

  async function readValue(): Promise<Value> {
    try {
      const json = await storage.getItem(key);
      return json === null ? initialValue : envelopeSchema.parse(JSON.parse(json)).value;
    } catch {
      // A damaged record must not stop the app from starting.
      return initialValue;
    }
  }

  return {
    get: () => store.getState().value,
    subscribe: store.subscribe,
    async load() {
      store.setState({ value: await readValue() });
    },
    set(value) {
      store.setState({ value });
      return writeValue(value);
    },
    async commit(value) {
      await writeValue(value);
      store.setState({ value });
    },
  };
}
