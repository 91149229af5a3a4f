import { useToast } from "@stillin/ui";
import { useMutation } from "@tanstack/react-query";

import { useAdapters } from "./adapters/context";
import type { SharingAdapter } from "./adapters/types";
import { getErrorMessage } from "./error-messages";

/** Runs `share`, which opens the system share sheet, and shows a toast if it fails. */
export function useShare(share: (sharing: SharingAdapter) => Promise<void>) {
  const { sharing } = useAdapters();
  const { showToast } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => share(sharing),
    onError: (error) => showToast(getErrorMessage(error, "organiser"), "danger"),
  });
  return { startSharing: () => mutate(), isSharing: isPending };
}
