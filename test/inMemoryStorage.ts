/** The stand-in for AsyncStorage. */
export function createInMemoryStorage(initialTextByKey: Record<string, string> = {}) {
  const textByKey = new Map(Object.entries(initialTextByKey));
  return {
    textByKey,
    getItem: (key: string) => Promise.resolve(textByKey.get(key) ?? null),
    getAllKeys: () => Promise.resolve([...textByKey.keys()]),
    setItem: (key: string, text: string) => {
      textByKey.set(key, text);
      return Promise.resolve();
    },
    removeItem: (key: string) => {
      textByKey.delete(key);
      return Promise.resolve();
    },
  };
}
