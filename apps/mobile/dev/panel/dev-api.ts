import { API_PREFIX, getApiConfig, queryClient } from "@stillin/api-client";
import { QueryClient, useMutation, useQuery } from "@tanstack/react-query";

import { useAdapters } from "@/lib/adapters/context";
import { getSessionStatus, signOut, startSession } from "@/lib/session";

const MAIL_REFETCH_INTERVAL_MS = 2000;

export interface Demo {
  logins: { name: string; description: string }[];
  /** Null if the server runs on another feed, or the season is over. */
  playableGameweek: number | null;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Separate from the app's client, whose queries are persisted and cleared at sign-out. */
const devQueryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });

async function sendRequest<Body>(
  path: string,
  body?: object,
  token = getApiConfig().getToken(),
): Promise<Body> {
  const response = await fetch(getApiConfig().baseUrl + path, {
    method: body ? "POST" : "GET",
    headers: {
      "Content-Type": "application/json",
      ...(token !== null && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${path} answered HTTP ${response.status}.`);
  return response.json();
}

export function useDemo() {
  return useQuery(
    { queryKey: ["demo"], queryFn: () => sendRequest<Demo>("/dev/demo") },
    devQueryClient,
  );
}

export function useMail() {
  return useQuery(
    {
      queryKey: ["mail"],
      queryFn: () => sendRequest<{ items: Mail[] }>("/dev/mail"),
      refetchInterval: MAIL_REFETCH_INTERVAL_MS,
    },
    devQueryClient,
  );
}

export function useTestLogin() {
  const { tokenStorage } = useAdapters();
  return useMutation({
    mutationFn: async (name: string) => {
      if (getSessionStatus() !== "signedOut") await signOut(tokenStorage);
      const { token } = await sendRequest<{ token: string }>("/dev/sessions", { name });
      await startSession(tokenStorage, {
        token,
        user: await sendRequest(`${API_PREFIX}/me`, undefined, token),
      });
    },
  });
}

export function usePlayGameweek() {
  return useMutation({
    mutationFn: (isStoppingLive: boolean) => sendRequest("/dev/demo/play", { isStoppingLive }),
    onSuccess: () =>
      Promise.all([queryClient.invalidateQueries(), devQueryClient.invalidateQueries()]),
  });
}
