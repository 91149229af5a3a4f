import { useToast } from "@stillin/ui";

import { getErrorMessage } from "./error-messages";
import type { Namespace } from "./i18n";

/** Returns an `onError` callback that shows the error's user text in a toast. */
export function useErrorToast(namespace?: Namespace): (error: unknown) => void {
  const { showToast } = useToast();
  return (error) => showToast(getErrorMessage(error, namespace), "danger");
}
