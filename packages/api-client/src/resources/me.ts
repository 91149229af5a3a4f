import { useMutation, useQuery } from "@tanstack/react-query";

import { api } from "../client";
import type { RequestBody, ResponseBody } from "../operations";
import { queryClient } from "../query-client";
import { queryKeys } from "../query-keys";

export type User = ResponseBody<"get", "/me">;

export function getCachedUser(): User | undefined {
  return queryClient.getQueryData<User>(queryKeys.me);
}

export function setCachedUser(user: User): void {
  queryClient.setQueryData(queryKeys.me, user);
}

export function useMe({ enabled = true } = {}) {
  return useQuery({ queryKey: queryKeys.me, queryFn: () => api.get("/me"), enabled });
}

export function useUpdateMe() {
  return useMutation({
    mutationFn: (body: RequestBody<"patch", "/me">) => api.patch("/me", { body }),
    onSuccess: async (user) => {
      // A GET that started before the update would overwrite the result with the old values.
      await queryClient.cancelQueries({ queryKey: queryKeys.me });
      setCachedUser(user);
      // Game data includes the display name.
      void queryClient.invalidateQueries({ queryKey: queryKeys.games });
    },
  });
}
