export { RootStack as default } from "@/components/navigation/root-stack";
export { CrashScreen as ErrorBoundary } from "@/components/root/crash-screen";
