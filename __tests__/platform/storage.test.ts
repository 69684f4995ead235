import { createStorage } from '@/platform/storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getMany: async keys => {
      if (keys.length > 999) {
        throw new Error('too many SQL variables');
      }
      return Object.fromEntries(keys.map(key => [key, `value of ${key}`]));
    },
  }),
}));

it('reads more keys than one SQLite query can bind', async () => {
  const keys = Array.from({ length: 1200 }, (_, index) => `key${index}`);

  const entries = await createStorage().getMany(keys);

  expect(Object.keys(entries)).toEqual(keys);
});
