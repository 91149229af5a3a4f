import { readFileSync } from "node:fs";
import path from "node:path";

import addAppLinks from "../app.config";
import { routeContext } from "./support/route-context";

const SERVER_ROUTES_PATH = path.join(__dirname, "../../api/src/stillin/pages/routes.py");

/** The prefixes in the server's Apple association file, such as `/join/`. */
const serverPrefixes =
  readFileSync(SERVER_ROUTES_PATH, "utf8").match(/(?<=\{"\/": ")\/\w+\/(?=\*")/g) ?? [];

function resolveConfig(apiUrl: string) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  return addAppLinks({ config: { ios: { bundleIdentifier: "app.stillin.mobile" } } });
}

it("associates the API's host on iOS", () => {
  expect(resolveConfig("https://play.example.com").ios).toEqual({
    bundleIdentifier: "app.stillin.mobile",
    associatedDomains: ["applinks:play.example.com"],
  });
});

it("claims the same paths on Android as the server does for iOS", () => {
  const data = serverPrefixes.map((pathPrefix) => ({
    scheme: "https",
    host: "play.example.com",
    pathPrefix,
  }));

  expect(resolveConfig("https://play.example.com").android?.intentFilters).toMatchObject([
    { autoVerify: true, data },
  ]);
});

it("claims no links for an API without https", () => {
  expect(resolveConfig("http://localhost:4000")).toEqual({
    ios: { bundleIdentifier: "app.stillin.mobile" },
  });
});

it.each(serverPrefixes)("has a route for links under %s", (prefix) => {
  const routePattern = new RegExp(
    String.raw`^\./\(app\)${prefix}\[\w+\](/\(\w+\))?(/index)?\.tsx$`,
  );

  expect(routeContext.keys()).toContainEqual(expect.stringMatching(routePattern));
});
