import { ConfirmDialog } from "@stillin/ui";
import type { ComponentProps } from "react";

import { useDiscardDialog } from "@/lib/use-discard-dialog";

type FormDialogProps = ComponentProps<typeof ConfirmDialog> & { isDirty: boolean };

/**
 * A dialog with fields, which asks before `onCancel` while `isDirty`. The question replaces the
 * fields in the same native modal, so the caller must hold their values.
 */
export function FormDialog({ isDirty, onCancel, ...props }: FormDialogProps) {
  const { requestDiscard, dialogProps } = useDiscardDialog(isDirty);
  if (dialogProps.isOpen) return <ConfirmDialog {...dialogProps} />;
  return <ConfirmDialog {...props} onCancel={() => requestDiscard(onCancel)} />;
}
