import { ScreenScroll } from "@stillin/ui";

export default function HistoryRoute() {
  return <ScreenScroll />;
}
