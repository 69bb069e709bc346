import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
  createMacros,
  FAMILY_EMOJI,
  listTriggers,
  seedList,
} from "@test/fixtures/records";
import type { StandInServices } from "@test/standIns/services";

import { readMacros } from "@/records/macros";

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

test("the switches are saved with the macro", async () => {
  for (const label of ["Expand at once", "Match capitals", "Variables"])
    await pressControl(label, "switch");
  await pressControl("Save");
  expect(readMacros(services.store).items[0]).toMatchObject({
    immediate: true,
    propagateCase: true,
    variables: true,
  });
});

test("a chip turns Variables on", async () => {
  await pressControl("Date");
  expect(screen.getByRole("switch", { name: "Variables" })).toBeChecked();
});

test("consecutive chips insert in order at the cursor", async () => {
  fireEvent(screen.getByLabelText("Expansion"), "selectionChange", {
    nativeEvent: { selection: { start: 1, end: 1 } },
  });
  await pressControl("Date");
  await pressControl("Time");
  expect(screen.getByLabelText("Expansion")).toHaveDisplayValue(
    "d{{date}}{{time}}raft",
  );
});

test("the preview renders variables and numbers the marks", async () => {
  await pressControl("Variables", "switch");
  fillField("Expansion", "{{date:yyyy}} ($|$, $|$)");
  expect(
    screen.getByText(`${new Date().getFullYear()} (1, 2)`),
  ).toBeOnTheScreen();
});

test("the preview explains a variable while the option is off", () => {
  fillField("Expansion", "{{date}}");
  expect(screen.getByText(/Variables is off/)).toBeOnTheScreen();
});

describe("with a mistake in a pattern", () => {
  beforeEach(async () => {
    await pressControl("Variables", "switch");
    fillField("Expansion", "{{date:YYYY}}");
  });

  test("the field names it", () => {
    expect(screen.getByRole("alert")).toHaveTextContent(/Use yyyy/);
  });

  test("Save is blocked", async () => {
    await pressControl("Save");
    expect(listTriggers(services.store)).toEqual(["m0"]);
  });

  test("turning Variables off clears the error of a blocked Save", async () => {
    await pressControl("Save");
    await pressControl("Variables", "switch");
    expect(screen.queryByRole("alert")).toBeNull();
  });
});

test("a shadowed trigger is reported at the trigger and at the switch", async () => {
  fillField("Trigger", "m");
  await pressControl("Expand at once", "switch");
  expect(screen.getAllByText(/before you can finish typing “m0”/)).toHaveLength(
    2,
  );
});

test("a warning is not repeated at a switch that cannot resolve it", async () => {
  fillField("Trigger", ";s");
  await pressControl("Expand at once", "switch");
  await pressControl("Save");
  await pressControl("Add macro");
  fillField("Trigger", ";sig");
  await pressControl("Expand at once", "switch");
  expect(screen.getAllByText(/before you can finish typing/)).toHaveLength(1);
});
