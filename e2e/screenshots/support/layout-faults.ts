/**
 * Runs in the page. Returns one line for each word or score that is split across lines, or that extends past
 * the side of the screen or of an element that clips it. Horizontal scrollers and ellipses pass.
 */
export function listLayoutFaults(): string[] {
  const TOLERANCE = 1;
  const WORD_OR_SCORE = /\d+–\u2060?\d+|[\p{L}\d']+/gu;
  const faults = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();

  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const parent = node.parentElement;
    if (!parent?.checkVisibility() || parent.closest('[aria-hidden="true"]')) continue;

    let [left, right] = [0, innerWidth];
    for (let element: Element | null = parent; element; element = element.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(element);
      if (overflowX === "auto" || overflowX === "scroll" || textOverflow === "ellipsis") {
        [left, right] = [-Infinity, Infinity];
        break;
      }
      if (overflowX === "visible") continue;
      const bounds = element.getBoundingClientRect();
      [left, right] = [Math.max(left, bounds.left), Math.min(right, bounds.right)];
    }

    for (const { 0: word, index } of (node.textContent ?? "").matchAll(WORD_OR_SCORE)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rectangles = Array.from(range.getClientRects());
      if (new Set(rectangles.map(({ top }) => top)).size > 1) faults.add(`split: ${word}`);
      if (
        rectangles.some((each) => each.left < left - TOLERANCE || each.right > right + TOLERANCE)
      ) {
        faults.add(`overflow: ${node.textContent}`);
      }
    }
  }
  return [...faults];
}

/** Runs in the page. Returns one line for each control that is under 44 pt wide or high. */
export function listSmallTargets(): string[] {
  const MIN_SIZE = 43.5;
  const selector = ["button", "tab", "radio", "checkbox", "switch", "link"]
    .map((role) => `[role="${role}"]`)
    .join();
  return Array.from(document.querySelectorAll<HTMLElement>(`${selector}, input, textarea`))
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => {
      const { width, height } = element.getBoundingClientRect();
      return Math.min(width, height) < MIN_SIZE;
    })
    .map((element) => `small target: ${element.ariaLabel ?? element.textContent}`);
}
