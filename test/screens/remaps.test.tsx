import { fireEvent, screen } from "@testing-library/react-native";

import {
  activateButton,
  createSeededStore,
  NO_MACRO_PROPS,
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
  await pressControl("Undo");
  expect(readStoredFields(store, "remaps").items).toMatchObject([REMAP]);
});

test("a stale Undo keeps a newer remap of the key", async () => {
  await openRemaps();
  await pressControl("Delete remap of q on Standard");
  await editPrimaryOutput("ß");
  await pressControl("Save");
  await pressControl("Undo");
  expect(screen.getByLabelText("q on Standard types ß")).toBeOnTheScreen();
  expect(screen.getByText(/has a newer remap/)).toBeOnTheScreen();
});

test("a full store is reported as full", async () => {
  const store = await openRemaps({ items: [] });
  await editPrimaryOutput("ß");
  store.capacityUnits = 0;
  await pressControl("Save");
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

test.each([
  [5, 1],
  [6, 0],
])(
  "with %i rows, %i remaps are marked as not in use",
  async (rowMode, expectedCount) => {
    const codingRemap = {
      ...REMAP,
      id: "coding:-",
      layout: "coding",
      keyId: "-",
    };
    await renderApp({
      store: createSeededStore({
        settings: { rowMode },
        remaps: { items: [REMAP, codingRemap] },
      }),
    });
    await openScreen("Key Remaps");
    expect(screen.queryAllByText(/^Not in use/)).toHaveLength(expectedCount);
  },
);

test.each(["Primary output", "Long-press outputs"])(
  "%s is marked as a field without macros",
  async (label) => {
    await openRemaps();
    await activateButton("Remap q");
    expect(screen.getByLabelText(label).props).toMatchObject(NO_MACRO_PROPS);
  },
);

test("a newer record is not shown as empty", async () => {
  await openRemaps({ version: 2 });
  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
  expect(screen.queryByText("No keys remapped.")).toBeNull();
});

test("valid remaps are listed beside a corrupt one", async () => {
  await openRemaps({ items: [REMAP, { id: 7 }] });
  expect(screen.getByText(/were damaged/)).toBeOnTheScreen();
  expect(screen.getByLabelText("q on Standard types ä")).toBeOnTheScreen();
});

test("a repaired record is reported as corrupt", async () => {
  await openRemaps({ items: [REMAP], repaired: true });
  expect(screen.getByText(/were damaged/)).toBeOnTheScreen();
});

test("a corrupt record is not shown as empty", async () => {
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

describe("with several languages", () => {
  const openWithLanguages = async (
    languages: string[],
    items: object[] = [],
  ) => {
    const { store } = await renderApp({
      store: createSeededStore({ settings: { languages }, remaps: { items } }),
    });
    await openScreen("Key Remaps");
    return store;
  };

  test("a key of the second language can be remapped", async () => {
    const store = await openWithLanguages(["en", "ru"]);
    await pressControl("Русский", "radio");
    await activateButton("Remap э");
    fireEvent.changeText(screen.getByLabelText("Primary output"), "є");
    await pressControl("Save");
    expect(readStoredFields(store, "remaps").items).toMatchObject([
      { keyId: "э", primary: "є" },
    ]);
  });

  test("the editor shows the key's side swipes", async () => {
    await openWithLanguages(["pl", "en"]);
    await activateButton("Remap z");
    expect(screen.getByText("Swipe left: ź")).toBeOnTheScreen();
  });

  test.each([
    [["en", "ru"], 0],
    [["en", "de"], 1],
  ])(
    "with %j, %i remaps of a Russian key are marked as not in use",
    async (languages, expectedCount) => {
      await openWithLanguages(languages, [
        { ...REMAP, id: "standard:э", keyId: "э" },
      ]);
      expect(screen.queryAllByText(/none of your languages/)).toHaveLength(
        expectedCount,
      );
    },
  );
});

test("a remap of the comma names the wide spacebar that replaces it", async () => {
  await renderApp({
    store: createSeededStore({
      settings: { wideSpacebar: true },
      remaps: { items: [{ ...REMAP, id: "standard:,", keyId: "," }] },
    }),
  });
  await openScreen("Key Remaps");
  expect(screen.getByText(/^Not in use: .* wide spacebar/)).toBeOnTheScreen();
});
