import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { set } from "date-fns/set";
import { useEffect, useEffectEvent } from "react";

import type { DateTimePickerProps } from "../types";

/** Android has no combined picker, so this opens the date dialog and then the time dialog. */
export function AndroidDateTimePicker({
  isOpen,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const openDialogs = useEffectEvent(() => {
    const openTimeDialog = (day: Date) =>
      DateTimePickerAndroid.open({
        mode: "time",
        value,
        is24Hour: true,
        onValueChange: (_event, time) =>
          onConfirm(
            set(day, {
              hours: time.getHours(),
              minutes: time.getMinutes(),
              seconds: 0,
              milliseconds: 0,
            }),
          ),
        onDismiss: onCancel,
        onError: onCancel,
      });

    DateTimePickerAndroid.open({
      mode: "date",
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, day) => openTimeDialog(day),
      onDismiss: onCancel,
      // The library drops an error that has no handler, which would leave `isOpen` true.
      onError: onCancel,
    });
  });

  useEffect(() => {
    if (isOpen) openDialogs();
  }, [isOpen]);

  return null;
}
