/** The stand-in for AsyncStorage. Each method is a mock, so that a test can make it slow or fail. */
export function createInMemoryStorage(initialTextByKey: Record<string, string> = {}) {
  const textByKey = new Map(Object.entries(initialTextByKey));
  return {
    textByKey,
    getItem: jest.fn((key: string) => Promise.resolve(textByKey.get(key) ?? null)),
    getAllKeys: jest.fn(() => Promise.resolve([...textByKey.keys()])),
    setItem: jest.fn((key: string, text: string) => {
      textByKey.set(key, text);
      return Promise.resolve();
    }),
    removeItem: jest.fn((key: string) => {
      textByKey.delete(key);
      return Promise.resolve();
    }),
  };
}
