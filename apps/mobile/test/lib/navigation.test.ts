import { convertLinkToHref } from "@/lib/navigation";

it.each([
  ["app://join/K7M4QX", "/join/K7M4QX"],
  ["app:///join/K7M4QX?via=qr", "/join/K7M4QX?via=qr"],
  ["https://example.com/join/K7M4QX", "/join/K7M4QX"],
  ["app://", "/"],
])("converts %s to %s", (url, expected) => {
  expect(convertLinkToHref(url)).toBe(expected);
});
