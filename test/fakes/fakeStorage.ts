import { createNextCall } from './nextCall';

const MAX_KEYS = 999;
const MAX_VALUE_BYTES = 2_000_000;

function refuseAsAndroidDoes(values) {
  if (values.length > MAX_KEYS) {
    throw new Error('too many SQL variables');
  }
  if (values.some(value => Buffer.byteLength(value ?? '') > MAX_VALUE_BYTES)) {
    throw new Error('Row too big to fit into CursorWindow');
  }
}

export function createFakeStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  const writtenKeys = [];
  const nextRead = createNextCall();
  const nextWrite = createNextCall();
  const nextReply = createNextCall();

  return {
    values,
    /** The keys of each write that went through. */
    writtenKeys,
    nextRead,
    nextWrite,
    /** Comes once a write is stored, as when Android fails to read it back. */
    nextReply,
    async getAllKeys() {
      return [...values.keys()].sort();
    },
    async getMany(keys) {
      await nextRead.happen();
      refuseAsAndroidDoes(keys.map(key => values.get(key)));
      return Object.fromEntries(
        keys.map(key => [key, values.get(key) ?? null]),
      );
    },
    async setMany(changed) {
      await nextWrite.happen();
      refuseAsAndroidDoes(Object.values(changed));
      Object.entries(changed).forEach(([key, value]) => values.set(key, value));
      writtenKeys.push(Object.keys(changed));
      await nextReply.happen();
    },
    async clear() {
      await nextWrite.happen();
      values.clear();
      await nextReply.happen();
    },
  };
}
