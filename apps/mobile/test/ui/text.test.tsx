import { Text } from "@stillin/ui";
import { screen } from "@testing-library/react-native";

import { renderUi } from "./render-ui";

test("a score has a word joiner after its dash", () => {
  renderUi(<Text>Arsenal won 10–2.</Text>);
  expect(screen.getByText("Arsenal won 10–\u20602.")).toBeOnTheScreen();
});

test("a long e-mail address has a zero-width space before its @", () => {
  renderUi(<Text>maximiliana.featherstone@example.com</Text>);
  expect(screen.getByText("maximiliana.featherstone\u200b@example.com")).toBeOnTheScreen();
});
