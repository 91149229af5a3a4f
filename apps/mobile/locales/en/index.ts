import auth from "./auth.json";
import common from "./common.json";
import create from "./create.json";
import errors from "./errors.json";
import fixtures from "./fixtures.json";
import game from "./game.json";
import history from "./history.json";
import home from "./home.json";
import inbox from "./inbox.json";
import insights from "./insights.json";
import invite from "./invite.json";
import join from "./join.json";
import organiser from "./organiser.json";
import pick from "./pick.json";
import planner from "./planner.json";
import players from "./players.json";
import recap from "./recap.json";
import rules from "./rules.json";
import settings from "./settings.json";

export const en = {
  auth,
  common,
  create,
  errors,
  fixtures,
  game,
  history,
  home,
  inbox,
  insights,
  invite,
  join,
  organiser,
  pick,
  planner,
  players,
  recap,
  rules,
  settings,
};
