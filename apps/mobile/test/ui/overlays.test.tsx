import { Button, ConfirmDialog, Sheet, Text, TextField, useToast } from "@stillin/ui";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { createContext, use } from "react";

import { renderUi } from "./render-ui";

const sheetProps = { isOpen: true, title: "Member", closeLabel: "Close", onClose: jest.fn() };
const dialogProps = {
  isOpen: true,
  title: "Remove this player?",
  message: "They can't rejoin.",
  confirmLabel: "Remove",
  cancelLabel: "Keep",
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

const NameContext = createContext("default");

function ContextValue() {
  return <Text>{use(NameContext)}</Text>;
}

function ToastButton() {
  const { showToast } = useToast();
  return <Button label="Save" onPress={() => showToast("Saved")} />;
}

function pressBackButton() {
  fireEvent(screen.getByText(dialogProps.title), "requestClose");
}

function pressOutsideDialog() {
  fireEvent(screen.getByTestId("scrim", { includeHiddenElements: true }), "responderRelease");
}

test("a press outside a dialog cancels it", () => {
  renderUi(<ConfirmDialog {...dialogProps} />);
  pressOutsideDialog();
  expect(dialogProps.onCancel).toHaveBeenCalledTimes(1);
});

test("a press outside a dialog that has a field leaves it open", () => {
  renderUi(
    <ConfirmDialog {...dialogProps}>
      <TextField label="Reason" value="Joined twice" onChangeText={jest.fn()} />
    </ConfirmDialog>,
  );
  pressOutsideDialog();
  expect(dialogProps.onCancel).not.toHaveBeenCalled();
});

test("a closed sheet renders no content", () => {
  renderUi(
    <Sheet {...sheetProps} isOpen={false}>
      <Text>Body</Text>
    </Sheet>,
  );
  expect(screen.queryByText("Body")).toBeNull();
});

test("a sheet's content reads its owner's context", () => {
  renderUi(
    <NameContext value="provided">
      <Sheet {...sheetProps}>
        <ContextValue />
      </Sheet>
    </NameContext>,
  );
  expect(screen.getByText("provided")).toBeOnTheScreen();
});

test("the back button cancels a sheet's dialog and leaves the sheet open", () => {
  renderUi(<Sheet {...sheetProps} dialog={<ConfirmDialog {...dialogProps} />} />);
  pressBackButton();
  expect(dialogProps.onCancel).toHaveBeenCalledTimes(1);
  expect(sheetProps.onClose).not.toHaveBeenCalled();
});

test("a dialog hides its sheet's controls from screen readers until it closes", () => {
  renderUi(<Sheet {...sheetProps} dialog={<ConfirmDialog {...dialogProps} />} />);
  expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
  screen.rerender(
    <Sheet {...sheetProps} dialog={<ConfirmDialog {...dialogProps} isOpen={false} />} />,
  );
  expect(screen.getByRole("button", { name: "Close" })).toBeOnTheScreen();
});

test("a second modal opens only after the first has closed", () => {
  const createModals = (isSheetOpen: boolean) => (
    <>
      <Sheet {...sheetProps} isOpen={isSheetOpen} />
      <ConfirmDialog {...dialogProps} />
    </>
  );
  renderUi(createModals(true));
  expect(screen.queryByText(dialogProps.title)).toBeNull();
  screen.rerender(createModals(false));
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByText(dialogProps.title)).toBeOnTheScreen();
});

test("a loading dialog ignores the back button", () => {
  renderUi(<ConfirmDialog {...dialogProps} loading />);
  pressBackButton();
  expect(dialogProps.onCancel).not.toHaveBeenCalled();
});

test("a toast raised in a sheet shows once and then expires", () => {
  renderUi(<Sheet {...sheetProps} footer={<ToastButton />} />);
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  expect(screen.getAllByText("Saved")).toHaveLength(1);
  act(() => jest.runOnlyPendingTimers());
  expect(screen.queryByText("Saved")).toBeNull();
});
