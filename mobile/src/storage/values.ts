import AsyncStorage from '@react-native-async-storage/async-storage';

export const readValue = async <T>(key: string): Promise<T | undefined> =>
  JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') ?? undefined;
export const writeValue = (key: string, value: unknown): Promise<void> =>
  AsyncStorage.setItem(key, JSON.stringify(value));
export const removeValue = (key: string): Promise<void> => AsyncStorage.removeItem(key);

const keysUnder = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export async function readValuesUnder<T>(prefix: string): Promise<T[]> {
  return (await AsyncStorage.multiGet(await keysUnder(prefix))).flatMap(([, text]) =>
    text ? [JSON.parse(text) as T] : [],
  );
}

export const removeValuesUnder = async (prefix: string): Promise<void> =>
  AsyncStorage.multiRemove(await keysUnder(prefix));
