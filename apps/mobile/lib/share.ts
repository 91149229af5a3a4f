import { useMutation } from "@tanstack/react-query";

import { useAdapters } from "./adapters/context";
import type { SharingAdapter } from "./adapters/types";
import { useErrorToast } from "./use-error-toast";

/** Runs `share`, which opens the system share sheet, and shows a toast if it fails. */
export function useShare(share: (sharing: SharingAdapter) => Promise<void>) {
  const { sharing } = useAdapters();
  const showError = useErrorToast("organiser");
  const { mutate, isPending } = useMutation({
    mutationFn: () => share(sharing),
    onError: showError,
  });
  return { startSharing: () => mutate(), isSharing: isPending };
}
