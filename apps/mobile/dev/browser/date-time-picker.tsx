import { fontFamilies } from "@stillin/ui";
import { format } from "date-fns/format";

import { DateTimeSheet } from "@/components/common/date-time-sheet";
import type { DateTimePickerProps } from "@/lib/adapters/types";

function formatInputValue(date: Date | undefined): string | undefined {
  return date && format(date, "yyyy-MM-dd'T'HH:mm");
}

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  return (
    <DateTimeSheet {...props}>
      {(selection, onSelect) => (
        <input
          type="datetime-local"
          data-testid="date-time-picker"
          aria-label={props.title}
          defaultValue={formatInputValue(selection)}
          min={formatInputValue(props.minimumDate)}
          max={formatInputValue(props.maximumDate)}
          onChange={({ target }) => target.value && onSelect(new Date(target.value))}
          style={{
            fontFamily: fontFamilies.medium,
            fontSize: 16,
            padding: 14,
            borderRadius: 14,
            border: "1px solid",
          }}
        />
      )}
    </DateTimeSheet>
  );
}
