import * as v from 'valibot';

import { getValueOr } from '@/services/storage/recordFormat';
import { createRecordStore } from '@/services/storage/recordStore';

import { FakeStorage } from '../../../dev/fakes/FakeStorage';

const FORMAT = { formatVersion: 1, schema: v.number() };

let storage;
let store;

beforeEach(() => {
  storage = new FakeStorage();
  store = createRecordStore(storage);
});

const writeCount = count =>
  store.runTransaction(transaction =>
    transaction.write(FORMAT, 'count', count),
  );

it('serializes concurrent transactions', async () => {
  const incrementCount = () =>
    store.runTransaction(async transaction => {
      transaction.write(
        FORMAT,
        'count',
        getValueOr(await transaction.read(FORMAT, 'count'), 0) + 1,
      );
    });

  await Promise.all([incrementCount(), incrementCount(), incrementCount()]);

  expect(await store.read(FORMAT, 'count')).toEqual({
    status: 'found',
    value: 3,
  });
});

it('stores nothing when the operation throws', async () => {
  const result = store.runTransaction(transaction => {
    transaction.write(FORMAT, 'count', 1);
    throw new Error('aborted');
  });

  await expect(result).rejects.toThrow('aborted');
  expect(storage.entries.size).toBe(0);
});

it('commits a transaction after an earlier one failed', async () => {
  storage.remainingWriteCount = 0;
  await writeCount(1).catch(() => undefined);
  storage.remainingWriteCount = Infinity;

  await writeCount(2);

  expect(await store.read(FORMAT, 'count')).toEqual({
    status: 'found',
    value: 2,
  });
});

it('reads a removed record as missing when deleting its key fails', async () => {
  await writeCount(1);
  storage.remainingWriteCount = 1;

  await store.runTransaction(transaction => transaction.remove('count'));

  expect(await store.read(FORMAT, 'count')).toEqual({ status: 'missing' });
});

it.each([
  ['truncated JSON', '{"formatVersion":1,"val'],
  ['an invalid value', '{"formatVersion":1,"value":"one"}'],
  ['a newer formatVersion', '{"formatVersion":2,"value":1}'],
])('reads %s as unreadable', async (_description, text) => {
  storage.entries.set('count', text);

  expect(await store.read(FORMAT, 'count')).toEqual({ status: 'unreadable' });
});

it('keeps a copy of an unreadable record that it overwrites', async () => {
  storage.entries.set('count', 'corrupt');
  await store.read(FORMAT, 'count');

  await writeCount(1);

  expect(storage.entries.get('unreadable/count')).toBe('corrupt');
});
