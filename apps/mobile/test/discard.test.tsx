import { fireEvent, screen } from "@testing-library/react-native";

import { enterText, pressButton } from "./support/actions";
import { stubConsole } from "./support/builders/organiser";
import { renderApp } from "./support/render-app";

const CONSOLE_HREF = "/games/game-1/organiser";

it.each([
  { field: "Display name", href: "/settings", open: /^Display name/, close: "Close", text: "Sam" },
  { field: "Name", open: /^Add a player/, close: "Cancel" },
  { field: "Reason", open: "Cancel game", close: "Go back" },
  { field: "Message", tab: "Rules", open: /^Post an announcement/, close: "Cancel" },
])("keeps the text in $field until the user agrees to discard it", async (overlay) => {
  const { field, href = CONSOLE_HREF, tab, open, close, text = "" } = overlay;
  stubConsole({ overview: { guestRefusal: null } });
  await renderApp(href);
  if (tab) fireEvent.press(screen.getByRole("tab", { name: tab }));
  await pressButton(open);
  await enterText(field, "Draft");
  await pressButton(close);
  await pressButton("Keep editing");
  expect(screen.getByLabelText(field)).toHaveDisplayValue("Draft");

  await pressButton(close);
  await pressButton("Discard");
  await pressButton(open);
  expect(screen.getByLabelText(field)).toHaveDisplayValue(text);
});

it("closes an unchanged form without a question", async () => {
  stubConsole();
  await renderApp("/settings");
  await pressButton(/^Display name/);
  await pressButton("Close");

  expect(screen.queryByText("Discard your changes?")).toBeNull();
  expect(screen.queryByLabelText("Display name")).toBeNull();
});
