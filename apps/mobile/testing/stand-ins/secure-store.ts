export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const secrets = new Map<string, string>();

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  return key;
}

export const getItemAsync = jest.fn(async (key) => secrets.get(checked(key)) ?? null);
export const setItemAsync = jest.fn(async (key, value) => void secrets.set(checked(key), value));
export const deleteItemAsync = jest.fn(async (key) => void secrets.delete(checked(key)));
