import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];
/** These concern a web page and its keyboard, and have no counterpart on a phone. */
const BROWSER_ONLY_RULES = ["document-title", "scrollable-region-focusable"];

/** Returns one line for each element that fails a WCAG A or AA rule, or one of `ruleIds`. */
export async function listAccessibilityViolations(
  page: Page,
  ruleIds?: string[],
): Promise<string[]> {
  // The default mode opens a second page to merge the results of frames, and the app has none.
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  if (ruleIds) builder.withRules(ruleIds);
  else builder.withTags(WCAG_TAGS).disableRules(BROWSER_ONLY_RULES);
  const { violations } = await builder.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}
