import { useMutation, useQuery } from "@tanstack/react-query";

import { api } from "../client";
import type { RequestBody, ResponseBody } from "../operations";
import { queryClient } from "../query-client";
import { queryKeys } from "../query-keys";

export type User = ResponseBody<"get", "/me">;
type UserUpdate = RequestBody<"patch", "/me">;

export function getCachedUser(): User | undefined {
  return queryClient.getQueryData<User>(queryKeys.me);
}

export function setCachedUser(user: User): void {
  queryClient.setQueryData(queryKeys.me, user);
}

export function useMe({ enabled = true } = {}) {
  return useQuery({ queryKey: queryKeys.me, queryFn: () => api.get("/me"), enabled });
}

export async function updateMe(body: UserUpdate): Promise<User> {
  const user = await api.patch("/me", { body });
  // A GET that started before the update would overwrite the result with the old values.
  await queryClient.cancelQueries({ queryKey: queryKeys.me });
  setCachedUser(user);
  // Game data includes the display name, and notifications include times in the user's zone.
  if (body.displayName) void queryClient.invalidateQueries({ queryKey: queryKeys.games });
  if (body.timeZone) void queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
  return user;
}

export function useUpdateMe() {
  return useMutation({ mutationFn: updateMe });
}

export function useDeleteMe(onDeleted: () => Promise<void>) {
  return useMutation({ mutationFn: () => api.delete("/me"), onSuccess: () => onDeleted() });
}
