import { readdirSync } from "node:fs";
import path from "node:path";

import type { ComponentType } from "react";

const APP_DIRECTORY = path.join(__dirname, "../../app");

const routeKeys = readdirSync(APP_DIRECTORY, { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".tsx"))
  .map((file) => `./${file.replaceAll(path.sep, "/")}`);

const testRoutes = new Map<string, ComponentType>();

/** Jest's equivalent of Metro's `require.context` over app/. */
export const routeContext = Object.assign(
  (key: string) => {
    const component = testRoutes.get(key);
    return component ? { default: component } : jest.requireActual(path.join(APP_DIRECTORY, key));
  },
  { keys: () => [...new Set([...routeKeys, ...testRoutes.keys()])] },
);

/** Adds or replaces the route at `file`, relative to app/, for the current test. */
export function setTestRoute(file: string, component: ComponentType) {
  testRoutes.set(`./${file}`, component);
}

export function clearTestRoutes() {
  testRoutes.clear();
}
