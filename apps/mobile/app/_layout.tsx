import { Stack } from "expo-router";

export { CrashScreen as ErrorBoundary } from "@/components/root/crash-screen";

export default function RootLayout() {
  return <Stack screenOptions={{ headerShown: false, animation: "fade" }} />;
}
