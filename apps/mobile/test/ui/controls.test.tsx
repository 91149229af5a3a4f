import { Button, CodeInput, ListRow, SegmentedControl, SwitchRow, TextField } from "@stillin/ui";
import { fireEvent, screen } from "@testing-library/react-native";

import { renderUi } from "./render-ui";

const OPTIONS = [
  { value: "eliminate", label: "You're out" },
  { value: "survive", label: "You survive" },
];

test("a loading button is busy and ignores presses", () => {
  const onPress = jest.fn();
  renderUi(<Button label="Save" loading onPress={onPress} />);
  fireEvent.press(screen.getByRole("button", { name: "Save", busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ["tabs", "tab", { selected: true }],
  ["radio", "radio", { checked: true }],
] as const)("a %s segmented control exposes and changes its value", (variant, role, state) => {
  const onChange = jest.fn();
  renderUi(
    <SegmentedControl
      label="Draw"
      variant={variant}
      options={OPTIONS}
      value="survive"
      onChange={onChange}
    />,
  );
  expect(screen.getByRole(role, state)).toHaveTextContent("You survive");
  fireEvent.press(screen.getByRole(role, { name: "You're out" }));
  expect(onChange).toHaveBeenCalledWith("eliminate");
});

test("a switch row is one switch, named by its title", () => {
  const onValueChange = jest.fn();
  renderUi(<SwitchRow title="Results" value onValueChange={onValueChange} />);
  fireEvent.press(screen.getByRole("switch", { name: "Results", checked: true }));
  expect(onValueChange).toHaveBeenCalledWith(false);
});

test("a disabled radio row ignores presses", () => {
  const onPress = jest.fn();
  renderUi(<ListRow role="radio" title="Arsenal" disabled onPress={onPress} />);
  fireEvent.press(screen.getByRole("radio", { name: "Arsenal", disabled: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test("a text field's error replaces its hint as an alert", () => {
  renderUi(<TextField label="Name" hint="Shown to players" error="Too short" />);
  expect(screen.getByRole("alert")).toHaveTextContent("Too short");
  expect(screen.queryByText("Shown to players")).toBeNull();
});

test.each([
  ["digits", " 123 456\n", "123456"],
  ["digits", "12345678", "123456"],
  ["alphanumeric", "k7m-4qx ", "K7M4QX"],
] as const)("a %s code input completes pasted %j as %s", (variant, text, expectedCode) => {
  const onComplete = jest.fn();
  renderUi(
    <CodeInput
      label="Code"
      variant={variant}
      value=""
      onChangeText={jest.fn()}
      onComplete={onComplete}
    />,
  );
  fireEvent.changeText(screen.getByLabelText("Code"), text);
  expect(onComplete).toHaveBeenCalledWith(expectedCode);
});

test("typing past the end of a full code does not complete it again", () => {
  const onComplete = jest.fn();
  renderUi(
    <CodeInput label="Code" value="123456" onChangeText={jest.fn()} onComplete={onComplete} />,
  );
  fireEvent.changeText(screen.getByLabelText("Code"), "1234567");
  expect(onComplete).not.toHaveBeenCalled();
});
