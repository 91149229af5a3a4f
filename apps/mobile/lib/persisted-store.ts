import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** A store that is saved in AsyncStorage under `name`. `useStartup` must rehydrate it. */
export function createPersistedStore<State>(name: string, initialState: State) {
  return create(
    persist<State>(() => initialState, {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: (storedState) => Object.assign({}, initialState, storedState),
    }),
  );
}
