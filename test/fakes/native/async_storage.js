export function createFakeAsyncStorage(runStep = async () => {}) {
  const values = new Map();
  return {
    async getItem(key) {
      await runStep('getItem', key);
      return values.get(key) ?? null;
    },

    async setItem(key, value) {
      if (typeof value !== 'string') {
        throw new TypeError(`AsyncStorage takes strings: value=${value}`);
      }
      await runStep('setItem', key);
      values.set(key, value);
    },
  };
}
