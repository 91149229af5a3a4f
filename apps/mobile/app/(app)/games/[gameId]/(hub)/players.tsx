import { ScreenScroll } from "@stillin/ui";

export default function PlayersRoute() {
  return <ScreenScroll />;
}
