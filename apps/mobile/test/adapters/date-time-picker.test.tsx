import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { nativeAdapters } from "@/lib/adapters/native";
import { AndroidDateTimePicker } from "@/lib/adapters/native/android-date-time-picker";
import { IosDateTimePicker } from "@/lib/adapters/native/ios-date-time-picker";

import { pressButton } from "../support/actions";
import { renderComponent } from "../support/render-app";

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

const props = {
  isOpen: true,
  title: "Joining closes",
  value: new Date("2027-01-15T18:00:00Z"),
  minimumDate: new Date("2027-01-10T00:00:00Z"),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function getOpenDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

it("uses the picker of the current platform", () => {
  expect(nativeAdapters.DateTimePicker).toBe(
    Platform.OS === "ios" ? IosDateTimePicker : AndroidDateTimePicker,
  );
});

describe("Android", () => {
  it("combines the day of the first dialog with the time of the second", () => {
    render(<AndroidDateTimePicker {...props} />);
    expect(getOpenDialog()).toMatchObject({ mode: "date", minimumDate: props.minimumDate });
    getOpenDialog()?.onValueChange?.(CHANGE_EVENT, new Date("2027-04-02T17:00:00Z"));
    expect(getOpenDialog()).toMatchObject({ mode: "time" });
    getOpenDialog()?.onValueChange?.(CHANGE_EVENT, new Date("2027-01-10T09:45:31Z"));

    expect(props.onConfirm.mock.calls).toEqual([[new Date("2027-04-02T09:45:00+01:00")]]);
  });

  it("cancels when the time dialog is dismissed", () => {
    render(<AndroidDateTimePicker {...props} />);
    getOpenDialog()?.onValueChange?.(CHANGE_EVENT, props.value);
    getOpenDialog()?.onDismiss?.();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  it("cancels when a dialog fails to open", () => {
    render(<AndroidDateTimePicker {...props} />);
    getOpenDialog()?.onError?.(new Error("No current activity."));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it("opens once, when isOpen becomes true", () => {
    render(<AndroidDateTimePicker {...props} isOpen={false} />);
    screen.rerender(<AndroidDateTimePicker {...props} />);
    screen.rerender(<AndroidDateTimePicker {...props} value={new Date(props.value)} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe("iOS", () => {
  it("reports the selection on Done, not while the wheel turns", async () => {
    await renderComponent(<IosDateTimePicker {...props} />);
    const picker = screen.getByTestId("date-time-picker");
    fireEvent(picker, "valueChange", CHANGE_EVENT, new Date("2027-01-14T09:45:31Z"));
    expect(props.onConfirm).not.toHaveBeenCalled();
    await pressButton("Done");

    expect(props.onConfirm.mock.calls).toEqual([[new Date("2027-01-14T09:45:00Z")]]);
  });
});
