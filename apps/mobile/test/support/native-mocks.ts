jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock("@react-native-clipboard/clipboard", () => ({ setString: jest.fn() }));

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: object }>("react-native-safe-area-context/jest/mock").default,
);

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual<object>("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));

jest.mock("@gorhom/bottom-sheet", () => ({
  ...jest.requireActual<object>("@gorhom/bottom-sheet/mock"),
  __esModule: true,
}));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 56 }),
  };
});

// A development or release build reports "bare", and expo-linking's parse() depends on it.
jest.mock("expo-constants", () => {
  const actual = jest.requireActual<{ default: object }>("expo-constants");
  Object.assign(actual.default, { executionEnvironment: "bare" });
  return actual;
});

jest.mock("expo-linking", () => ({
  ...jest.requireActual<object>("expo-linking"),
  createURL: (path: string) => `app://${path.replace(/^\//, "")}`,
  getLinkingURL: jest.fn(),
}));
