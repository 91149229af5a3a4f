import { Text } from "@stillin/ui";
import { screen } from "@testing-library/react-native";

import { renderUi } from "./render-ui";

test("a score has a word joiner after its dash", () => {
  renderUi(<Text>Arsenal won 10–2.</Text>);
  expect(screen.getByText("Arsenal won 10–\u20602.")).toBeOnTheScreen();
});

test("a long e-mail address has a zero-width space between its parts", () => {
  renderUi(<Text>maximiliana.featherstone@example.com</Text>);
  expect(
    screen.getByText("maximiliana\u200b.featherstone\u200b@example\u200b.com"),
  ).toBeOnTheScreen();
});
