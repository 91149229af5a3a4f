import { ScreenScroll } from "@stillin/ui";

export default function PlannerRoute() {
  return <ScreenScroll />;
}
