import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "./device";

const SETTLE_DURATION_MS = 50;

/** Lets requests, navigation and the renders that they cause complete. */
export async function waitUntilIdle() {
  // React renders when act() ends, so a chain of request, render, request needs several steps.
  for (let step = 0; step < 4; step += 1) await advanceTime(SETTLE_DURATION_MS);
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await waitUntilIdle();
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitUntilIdle();
}
