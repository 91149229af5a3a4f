import { useMutation } from "@tanstack/react-query";

import { api } from "../client";
import type { RequestBody, ResponseBody } from "../operations";

export type Session = ResponseBody<"post", "/auth/sessions">;

export function useRequestCode() {
  return useMutation({
    mutationFn: (body: RequestBody<"post", "/auth/codes">) => api.post("/auth/codes", { body }),
  });
}

/** The mutation stays pending until `onCreated` resolves, and fails if it rejects. */
export function useCreateSession(onCreated: (session: Session) => Promise<void>) {
  return useMutation({
    mutationFn: (body: RequestBody<"post", "/auth/sessions">) =>
      api.post("/auth/sessions", { body }),
    onSuccess: (session) => onCreated(session),
  });
}

export function deleteCurrentSession() {
  return api.delete("/auth/sessions/current");
}
