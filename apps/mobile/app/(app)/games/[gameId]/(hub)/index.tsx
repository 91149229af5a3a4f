import { ScreenScroll } from "@stillin/ui";

export default function ThisRoundRoute() {
  return <ScreenScroll />;
}
