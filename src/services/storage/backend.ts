import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

/** What the app needs of a key-value store. */
export interface StorageBackend {
  values: Pick<typeof AsyncStorage, "getAllKeys" | "getItem" | "multiSet" | "multiRemove">;
  /** The most UTF-16 units that one value may hold. */
  valueLimit: number;
}

export const deviceBackend: StorageBackend = {
  values: AsyncStorage,
  // Android saves a value over 2 MB and then cannot read it. Only there is multiSet a transaction,
  // so the other platforms are safer with a single value.
  valueLimit: Platform.OS === "android" ? 300_000 : Infinity,
};
