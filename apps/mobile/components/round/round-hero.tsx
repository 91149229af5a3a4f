import type { HeroState } from "@/lib/game/hero-state";

import { NonPlayerHero, OpenHero, PickHero } from "./countdown-heroes";
import { LockedHero } from "./locked-hero";
import type { PickPanelProps } from "./pick-panel";
import { EndHero, OutHero, ResultHero, WaitingHero } from "./result-heroes";

export interface RoundHeroProps extends Omit<PickPanelProps, "pickWindow"> {
  hero: HeroState;
}

export function RoundHero({ game, hero, onPick }: RoundHeroProps) {
  switch (hero.kind) {
    case "open":
      return <OpenHero game={game} onPick={onPick} />;
    case "pick":
      return <PickHero game={game} pickWindow={hero.pickWindow} onPick={onPick} />;
    case "locked":
      return <LockedHero game={game} round={hero.round} />;
    case "result":
      return <ResultHero game={game} round={hero.round} result={hero.result} onPick={onPick} />;
    case "nonPlayer":
      return <NonPlayerHero game={game} />;
    case "out":
      return <OutHero game={game} />;
    case "waiting":
      return <WaitingHero game={game} />;
    default:
      return <EndHero game={game} kind={hero.kind} />;
  }
}
