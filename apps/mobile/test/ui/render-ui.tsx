import { UiProvider } from "@stillin/ui";
import { render } from "@testing-library/react-native";
import type { PropsWithChildren, ReactElement } from "react";

function Wrapper({ children }: PropsWithChildren) {
  return <UiProvider colorScheme="light">{children}</UiProvider>;
}

export function renderUi(element: ReactElement) {
  return render(element, { wrapper: Wrapper });
}
