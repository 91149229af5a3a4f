import { Redirect, Stack } from "expo-router";

import { useSessionStatus, useSessionStore } from "@/lib/session";

export default function AuthLayout() {
  const status = useSessionStatus();
  const href = useSessionStore((state) => state.pendingHref ?? "/");

  if (status === "signedIn") return <Redirect href={href} withAnchor />;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={status === "signedOut"}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="code" />
      </Stack.Protected>
      <Stack.Protected guard={status === "needsName"}>
        <Stack.Screen name="name" />
      </Stack.Protected>
    </Stack>
  );
}
