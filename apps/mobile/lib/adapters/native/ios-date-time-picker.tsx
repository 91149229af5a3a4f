import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { YStack } from "@stillin/ui";

import { DateTimeSheet } from "@/components/common/date-time-sheet";

import type { DateTimePickerProps } from "../types";

export function IosDateTimePicker(props: DateTimePickerProps) {
  return (
    <DateTimeSheet {...props}>
      {(selection, onSelect) => (
        <YStack alignItems="center">
          <NativeDateTimePicker
            testID="date-time-picker"
            mode="datetime"
            display="spinner"
            locale="en-GB"
            value={selection}
            minimumDate={props.minimumDate}
            maximumDate={props.maximumDate}
            onValueChange={(_event, date) => onSelect(date)}
          />
        </YStack>
      )}
    </DateTimeSheet>
  );
}
