import { screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { Countdown } from "@/components/common/countdown";
import { useHasPassed } from "@/lib/time/clock";

import { advanceTime } from "../support/device";
import { renderComponent } from "../support/render-app";
import { server, SERVER_NOW } from "../support/stub-server";

const LOCK_AT = "2027-01-16T11:30:00Z";

const countRender = jest.fn();

function LockStatus() {
  countRender();
  return useHasPassed(LOCK_AT) ? <Text>Locked</Text> : <Countdown target={LOCK_AT} />;
}

it("follows server time on a device whose clock is two hours slow", async () => {
  jest.setSystemTime(Date.parse(SERVER_NOW) - 2 * 3_600_000);
  server.setTime(SERVER_NOW);
  await renderComponent(<LockStatus />);

  expect(screen.getByRole("timer", { name: "1 day 4 hours 12 minutes" })).toHaveTextContent(
    "1d 04h 12m",
  );
});

it("re-renders only itself on a tick", async () => {
  server.setTime("2027-01-16T10:48:00Z");
  await renderComponent(<LockStatus />);
  countRender.mockClear();
  await advanceTime(5000);

  expect(screen.getByRole("timer")).toHaveTextContent(/^41m 5[45]s$/);
  expect(countRender).not.toHaveBeenCalled();
});

it("reports the instant as passed without a request", async () => {
  server.setTime("2027-01-16T11:29:57Z");
  await renderComponent(<LockStatus />);
  expect(screen.queryByText("Locked")).not.toBeOnTheScreen();
  await advanceTime(4000);

  expect(screen.getByText("Locked")).toBeOnTheScreen();
});
