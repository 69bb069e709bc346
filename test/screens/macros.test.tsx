import { fireEvent, screen } from "@testing-library/react-native";

import {
  createMacros,
  formatRecord,
  listTriggers,
} from "@test/fixtures/records";

import {
  createSeededStore,
  openScreen,
  pressControl,
  readStoredFields,
  renderApp,
  SAVE_FAILURE,
} from "./renderApp";

jest.useFakeTimers();

const EMPTY_MESSAGE = "No macros yet. Add a trigger and its expansion.";

const openMacros = async (macros: object, settings: object = {}) => {
  const { store } = await renderApp({
    store: createSeededStore({ macros, settings }),
  });
  await openScreen("Macros");
  return store;
};

test("a row's switch disables its macro", async () => {
  const store = await openMacros({ items: createMacros(1) });
  await pressControl("Enable m0", "switch");
  expect(screen.getByRole("switch", { name: "Enable m0" })).not.toBeChecked();
  expect(readStoredFields(store, "macros").items[0].enabled).toBe(false);
});

test("a switch stays on if its write fails", async () => {
  const store = await openMacros({ items: createMacros(1) });
  store.writeFailureCount = 2;
  await pressControl("Enable m0", "switch");
  expect(screen.getByRole("switch", { name: "Enable m0" })).toBeChecked();
  expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
});

test("a search without matches does not claim that there are no macros", async () => {
  await openMacros({ items: createMacros(8) });
  fireEvent.changeText(screen.getByLabelText("Search macros"), "absent");
  expect(screen.getByText(/No macros match/)).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
});

test("the 201st macro is refused before the user types it", async () => {
  await openMacros({ items: createMacros(200) });
  await pressControl("Add macro");
  expect(screen.getByText(/at most 200 macros/)).toBeOnTheScreen();
});

test("Undo is offered again if it fails", async () => {
  const store = await openMacros({ items: createMacros(1) });
  await pressControl("Edit m0");
  await pressControl("Delete");
  store.writeFailureCount = 2;
  await pressControl("Undo");
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  await pressControl("Undo");
  expect(screen.getByLabelText("Edit m0")).toBeOnTheScreen();
});

test("the Raw notice turns Raw off", async () => {
  const store = await openMacros({ items: [] }, { raw: true });
  await pressControl("Turn off");
  expect(readStoredFields(store, "settings").raw).toBe(false);
});

test.each([
  ["newer", { version: 2 }, /saved by a newer version/],
  ["corrupt", { items: [7] }, /were damaged/],
])(
  "a %s record is not shown as an empty list",
  async (_name, macros, message) => {
    await openMacros(macros);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
  },
);

test("an unreadable record can be read again", async () => {
  const store = createSeededStore({ macros: { items: createMacros(1) } });
  await renderApp({ store });
  store.readFailureCount = Infinity;
  await openScreen("Macros");
  expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
  store.readFailureCount = 0;
  await pressControl("Try again");
  expect(screen.getByLabelText("Edit m0")).toBeOnTheScreen();
});

test("launching the app repairs a truncated record", async () => {
  const store = createSeededStore();
  store.set("macros", formatRecord({ items: createMacros(3) }).slice(0, -10));
  await renderApp({ store });
  expect(listTriggers(store)).toEqual(["m0", "m1"]);
});
