import { fireEvent, screen } from "@testing-library/react-native";

import {
  activateButton,
  createSeededStore,
  openScreen,
  pressControl,
  readStoredFields,
  renderApp,
  SAVE_FAILURE,
} from "./renderApp";

jest.useFakeTimers();

const REMAP = {
  id: "standard:q",
  layout: "standard",
  keyId: "q",
  primary: "ä",
  longPress: ["ö", "ü"],
};

const openRemaps = async (remaps: object = { items: [REMAP] }) => {
  const { store } = await renderApp({ store: createSeededStore({ remaps }) });
  await openScreen("Key Remaps");
  return store;
};

const editPrimaryOutput = async (text: string) => {
  await activateButton("Remap q");
  fireEvent.changeText(screen.getByLabelText("Primary output"), text);
};

test("the editor opens with the saved outputs", async () => {
  await openRemaps();
  await pressControl("q on Standard types ä");
  expect(screen.getByLabelText("Primary output")).toHaveDisplayValue("ä");
  expect(screen.getByLabelText("Long-press outputs")).toHaveDisplayValue("ö ü");
});

test("the list shows a saved change", async () => {
  await openRemaps();
  await editPrimaryOutput("ß");
  await pressControl("Save");
  expect(screen.getByLabelText("q on Standard types ß")).toBeOnTheScreen();
});

test("an empty output blocks Save with a message", async () => {
  const store = await openRemaps();
  await editPrimaryOutput("");
  await pressControl("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/Enter one character/);
  expect(readStoredFields(store, "remaps").items).toEqual([REMAP]);
});

test("a failed save keeps the draft", async () => {
  const store = await openRemaps();
  await editPrimaryOutput("ß");
  store.writeFailureCount = 2;
  await pressControl("Save");
  expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
  expect(screen.getByLabelText("Primary output")).toHaveDisplayValue("ß");
});

test("Undo restores a deleted remap", async () => {
  const store = await openRemaps();
  await pressControl("Delete remap of q on Standard");
  expect(screen.getByText("No keys remapped.")).toBeOnTheScreen();
  await pressControl("Undo");
  expect(readStoredFields(store, "remaps").items).toMatchObject([REMAP]);
});

test("a failed Undo can be retried", async () => {
  const store = await openRemaps();
  await pressControl("Delete remap of q on Standard");
  store.writeFailureCount = 2;
  await pressControl("Undo");
  await pressControl("Retry");
  expect(readStoredFields(store, "remaps").items).toMatchObject([REMAP]);
});

test("a newer record is not shown as empty", async () => {
  await openRemaps({ version: 2 });
  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
  expect(screen.queryByText("No keys remapped.")).toBeNull();
});

test("valid remaps are listed beside a damaged one", async () => {
  await openRemaps({ items: [REMAP, { id: 7 }] });
  expect(screen.getByText(/were damaged/)).toBeOnTheScreen();
  expect(screen.getByLabelText("q on Standard types ä")).toBeOnTheScreen();
});

test("a repaired record is reported as damaged", async () => {
  await openRemaps({ items: [REMAP], repaired: true });
  expect(screen.getByText(/were damaged/)).toBeOnTheScreen();
});

test("a damaged record is not shown as empty", async () => {
  await openRemaps({ items: [{ id: 7 }] });
  expect(screen.queryByText("No keys remapped.")).toBeNull();
});

test("Undo restores a remap after Reset to default", async () => {
  await openRemaps();
  await activateButton("Remap q");
  await pressControl("Reset to default");
  await pressControl("Undo");
  expect(screen.getByLabelText("q on Standard types ä")).toBeOnTheScreen();
});

test("only one control's name starts with Save", async () => {
  await openRemaps();
  await activateButton("Remap q");
  expect(screen.getAllByLabelText(/^Save/)).toHaveLength(1);
});
