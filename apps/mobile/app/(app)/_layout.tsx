import { RedirectToSignIn } from "@/components/navigation/redirect-to-sign-in";
import { SignedInStack } from "@/components/navigation/signed-in-stack";
import { useSessionStatus } from "@/lib/session";

// A deep link opens above the tabs, so that Back leads to Home.
export const unstable_settings = { anchor: "(tabs)" };

export default function AppLayout() {
  const status = useSessionStatus();
  if (status === "signedIn") return <SignedInStack />;
  return <RedirectToSignIn href={status === "needsName" ? "/name" : "/welcome"} />;
}
