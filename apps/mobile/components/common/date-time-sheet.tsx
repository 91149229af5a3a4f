import { Button, Sheet } from "@stillin/ui";
import { startOfMinute } from "date-fns/startOfMinute";
import { useState } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DateTimePickerProps } from "@/lib/adapters/types";

interface DateTimeSheetProps extends DateTimePickerProps {
  children: (selection: Date, onSelect: (selection: Date) => void) => ReactNode;
}

/** Hosts an inline date and time control, and reports its selection only on Done. */
export function DateTimeSheet({
  isOpen,
  title,
  value,
  onConfirm,
  onCancel,
  children,
}: DateTimeSheetProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<Date | null>(null);
  const selection = draft ?? value;

  function handleCancel() {
    setDraft(null);
    onCancel();
  }

  function handleConfirm() {
    setDraft(null);
    onConfirm(startOfMinute(selection));
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      closeLabel={t("actions.cancel")}
      onClose={handleCancel}
      isDraggable={false}
      footer={<Button label={t("actions.done")} onPress={handleConfirm} />}
    >
      {children(selection, setDraft)}
    </Sheet>
  );
}
