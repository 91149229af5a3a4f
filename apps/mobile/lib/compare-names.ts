// Hermes builds a native collator for every `localeCompare` call, which makes a long sort slow.
const collator = new Intl.Collator("en-GB");

export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}
