import { useIsConnected } from "@stillin/api-client";
import { useUpdateMe } from "@stillin/api-client/me";
import type { User } from "@stillin/api-client/me";

import { useErrorToast } from "@/lib/use-error-toast";

export type NotificationField = Extract<keyof User, `notify${string}`>;

interface SwitchProps {
  value: boolean;
  disabled: boolean;
  onValueChange: (value: boolean) => void;
}

/** Shows the new value while it is being saved. A failure restores the old one, with a toast. */
export function useNotificationSwitch(user: User, field: NotificationField): SwitchProps {
  const isConnected = useIsConnected();
  const { mutate, isPending, variables } = useUpdateMe();
  const onError = useErrorToast();
  return {
    value: (isPending ? variables[field] : undefined) ?? user[field],
    disabled: !isConnected,
    onValueChange: (value) => mutate({ [field]: value }, { onError }),
  };
}
