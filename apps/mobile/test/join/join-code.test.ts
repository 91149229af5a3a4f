import { extractJoinCode } from "@/lib/invite-link";

test.each([
  ["k7m", "K7M"],
  [" k7m-4qx\n", "K7M4QX"],
  ["K7M4QXA", "K7M4QX"],
  ["app://join/K7M4QX", "K7M4QX"],
  ["https://still.example/join/k7m4qx?from=chat", "K7M4QX"],
  ["Join THE CATCHY lot. The code is k7m4qx!", "K7M4QX"],
  ["Join CATCHY\nCode: K7M4QX\nhttps://still.example/join/K7M4QX", "K7M4QX"],
  ["FAMILY game tonight: K7M4QX", "K7M4QX"],
  ["See you on Saturday", null],
])("extracts from %j the code %s", (text, expected) => {
  expect(extractJoinCode(text)).toBe(expected);
});
