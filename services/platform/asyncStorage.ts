import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/types/storage";

export const asyncStorage: KeyValueStorage = {
  readValues: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null),
  writeValues: (entries) => AsyncStorage.multiSet(entries),
};
