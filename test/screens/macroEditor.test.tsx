import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
  createMacros,
  FAMILY_EMOJI,
  listTriggers,
  seedList,
} from "@test/fixtures/records";
import type { StandInServices } from "@test/standIns/services";

import {
  createSeededStore,
  NO_MACRO_PROPS,
  openScreen,
  pressControl,
  renderApp,
  SAVE_FAILURE,
} from "./renderApp";

jest.useFakeTimers();

const fillField = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

let services: StandInServices;
beforeEach(async () => {
  services = await renderApp({
    store: createSeededStore({ macros: { items: createMacros(1) } }),
  });
  await openScreen("Macros");
  await pressControl("Add macro");
  fillField("Trigger", "draft");
  fillField("Expansion", "draft");
});

test("the counter counts graphemes and omits the trigger's outer spaces", () => {
  fillField("Trigger", ` ${FAMILY_EMOJI}e\u0301 `);
  expect(screen.getByText("2 / 16")).toBeOnTheScreen();
});

test("an expansion just over the limit stays in the field with its error", async () => {
  fillField("Expansion", "a".repeat(2_001));
  await pressControl("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(
    "Expansion can be at most 2,000 characters.",
  );
  expect(screen.getByText("2,001 / 2,000")).toBeOnTheScreen();
});

test.each(["Trigger", "Expansion"])(
  "a 5 MB paste into %s is refused unsegmented and keeps the draft",
  (label) => {
    const split = jest.spyOn(services.graphemes, "split");
    fillField(label, "a".repeat(5_000_000));
    expect(screen.getByRole("alert")).toHaveTextContent(/too long to paste/);
    expect(screen.getByLabelText(label)).toHaveDisplayValue("draft");
    expect(split).not.toHaveBeenCalled();
    split.mockRestore();
  },
);

test.each([
  ["read", { readFailureCount: 1 }],
  ["write", { writeFailureCount: 2 }],
])(
  "after a failed %s, a second Save stores the same draft",
  async (_name, failures) => {
    Object.assign(services.store, failures);
    await pressControl("Save");
    expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
    await pressControl("Save");
    expect(listTriggers(services.store)).toEqual(["draft", "m0"]);
  },
);

test("a full store is reported as full and keeps the draft", async () => {
  services.store.capacityUnits = 0;
  await pressControl("Save");
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Trigger")).toHaveDisplayValue("draft");
});

test("a failed reload keeps the draft", async () => {
  services.store.readFailureCount = Infinity;
  await act(async () => services.keyboardSystem.notifyListeners());
  expect(screen.getByLabelText("Trigger")).toHaveDisplayValue("draft");
});

test("Trigger is marked as a field without macros", () => {
  expect(screen.getByLabelText("Trigger").props).toMatchObject(NO_MACRO_PROPS);
});

test("Save keeps macros that were stored after the editor opened", async () => {
  seedList(services.store, "macros", createMacros(2));
  await pressControl("Save");
  expect(listTriggers(services.store)).toEqual(["draft", "m0", "m1"]);
});

test("only one control's name starts with Save", () => {
  expect(screen.getAllByLabelText(/^Save/)).toHaveLength(1);
});

test.each(["Trigger", "Expansion"])(
  "%s offers every system keyboard",
  (label) => {
    expect(screen.getByLabelText(label)).not.toHaveProp("keyboardType");
  },
);

test("a rejected paste does not hide the cause of a blocked Save", async () => {
  fillField("Trigger", "m0");
  fillField("Trigger", "a".repeat(1_000));
  await pressControl("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/Trigger already used/);
});

test("the next edit clears the message of a rejected paste", () => {
  fillField("Trigger", "a".repeat(1_000));
  fillField("Trigger", "drafts");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("VoiceOver announces a field's error", async () => {
  fillField("Expansion", "");
  await pressControl("Save");
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith("Expansion can't be empty.", { queue: true });
});

test("VoiceOver announces a failed save", async () => {
  services.store.writeFailureCount = 2;
  await pressControl("Save");
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith(SAVE_FAILURE, { queue: true });
});
