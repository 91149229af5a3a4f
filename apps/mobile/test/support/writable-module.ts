import type * as ReactNative from "react-native";

const reactNative = jest.requireActual<typeof ReactNative>("react-native");

/** Replaces a read-only module of React Native with a copy that `jest.spyOn` can change. */
export function createWritableModule<Name extends "Appearance" | "AppRegistry">(name: Name) {
  const copy = { ...reactNative[name] };
  Object.defineProperty(reactNative, name, { value: copy });
  return copy;
}
