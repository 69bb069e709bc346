import { fireEvent, screen } from "@testing-library/react-native";

import {
  createBackupText,
  parseText,
  readContent,
} from "@test/features/backup/backupHelpers";
import { createMacro, createMacros } from "@test/fixtures/records";

import {
  createSeededStore,
  openScreen,
  pressControl,
  renderApp,
  SAVE_FAILURE,
} from "./renderApp";

jest.useFakeTimers();

const openBackup = async (
  macros: object = { items: createMacros(2, "mine") },
) => {
  const services = await renderApp({ store: createSeededStore({ macros }) });
  await openScreen("Backup");
  return services;
};

const fillField = (text: string) =>
  fireEvent.changeText(screen.getByLabelText("Backup text"), text);

const previewBackup = (fields: object) => {
  fillField(createBackupText(fields));
  return pressControl("Preview");
};

test("each part of a large backup has its own Share button", async () => {
  const { shareSheet } = await openBackup({
    items: createMacros(200, "a".repeat(2_000)),
  });
  await pressControl("Share part 2");
  expect(parseText(shareSheet.sharedTexts[0])).toMatchObject({
    part: 2,
    partCount: 4,
  });
});

test("a failed share is reported", async () => {
  const { shareSheet } = await openBackup();
  jest
    .spyOn(shareSheet, "shareText")
    .mockRejectedValue(new Error("Simulated failure"));
  await pressControl("Share");
  expect(screen.getByText(/Couldn't share/)).toBeOnTheScreen();
});

test("no export is offered while a record has a newer format", async () => {
  await openBackup({ version: 2 });
  expect(screen.getByText(/Update the app first/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
});

test("without Full Access there is no button that reads the clipboard", async () => {
  await renderApp({ hasFullAccess: false });
  await openScreen("Backup");
  expect(screen.getByLabelText("Backup text")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Paste" })).toBeNull();
});

test("the preview lists the changes and writes nothing", async () => {
  const { store } = await openBackup();
  store.onWrite = jest.fn();
  await previewBackup({
    settings: { heightPct: 120, rowMode: 6 },
    macros: [createMacro("new")],
  });
  expect(screen.getByText("Height: 100% → 120%")).toBeOnTheScreen();
  expect(screen.getByText("Add 1 macro")).toBeOnTheScreen();
  expect(store.onWrite).not.toHaveBeenCalled();
});

test("the preview says when nothing would change", async () => {
  await openBackup();
  await previewBackup({ macros: createMacros(2, "mine") });
  expect(screen.getByText(/You already have everything/)).toBeOnTheScreen();
});

test("Replace all also covers the conflicts that are not shown yet", async () => {
  const services = await openBackup({ items: createMacros(12, "mine") });
  await previewBackup({ macros: createMacros(12, "theirs") });
  await pressControl("Replace all");
  await pressControl("Import");
  expect(readContent(services).macros[11].expansion).toBe("theirs");
});

test("a backup that the field shows truncated is imported whole", async () => {
  const services = await openBackup({ items: [] });
  const macros = createMacros(50, "a".repeat(2_000));
  await previewBackup({ macros });
  await pressControl("Import");
  expect(readContent(services).macros).toEqual(macros);
});

test("the export warns after a repair", async () => {
  const store = createSeededStore({ macros: { items: createMacros(10) } });
  store.set("macros", store.get("macros")!.slice(0, 650));
  await renderApp({ store });
  await openScreen("Backup");
  expect(screen.getByText(/Some of your macros got damaged/)).toBeOnTheScreen();
});

test.each([
  ["ios", 1],
  ["android", 0],
] as const)(
  "%s without Full Access has %i notices about the keyboard's own settings",
  async (platform, noticeCount) => {
    await renderApp({ platform, hasFullAccess: false });
    await openScreen("Backup");
    expect(screen.queryAllByText(/can't see settings/)).toHaveLength(
      noticeCount,
    );
  },
);

test("the preview shows expansions", async () => {
  await openBackup();
  await previewBackup({ macros: [createMacro("new", "one\ntwo")] });
  expect(screen.getByText("one ↵ two")).toBeOnTheScreen();
});

test("a misspelt section is not reported as already imported", async () => {
  await openBackup();
  await previewBackup({ macro: [createMacro("new")] });
  expect(screen.getByText(/Did you mean "macros"/)).toBeOnTheScreen();
  expect(screen.queryByText(/You already have/)).toBeNull();
});

test("an import reports how many items it skipped", async () => {
  await openBackup();
  await previewBackup({ macros: [createMacro("a b"), createMacro("new")] });
  await pressControl("Import");
  expect(screen.getByText(/with 1 item skipped/)).toBeOnTheScreen();
});

test("the user chooses the macros when too many come", async () => {
  const services = await openBackup({ items: createMacros(199) });
  await previewBackup({ macros: [createMacro("one"), createMacro("two")] });
  expect(screen.getByRole("checkbox", { name: /two text/ })).toBeDisabled();
  await pressControl(/one text/, "checkbox");
  await pressControl(/two text/, "checkbox");
  await pressControl("Import");
  expect(readContent(services).macros.slice(199)).toEqual([createMacro("two")]);
});

test("a failed import keeps the choices for another try", async () => {
  const services = await openBackup();
  await previewBackup({ macros: createMacros(1, "theirs") });
  await pressControl(/Use backup/, "radio");
  services.store.writeFailureCount = 2;
  await pressControl("Import");
  expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
  await pressControl("Import");
  expect(readContent(services).macros[0].expansion).toBe("theirs");
});

test("text over 5 MB is refused at the paste and the field keeps its value", async () => {
  await openBackup();
  fillField("earlier");
  fillField("a".repeat(5_000_001));
  expect(screen.getByRole("alert")).toHaveTextContent(/5 MB/);
  expect(screen.getByLabelText("Backup text")).toHaveDisplayValue("earlier");
});

test("the Paste button takes a backup of 5 MB", async () => {
  const { clipboard } = await openBackup();
  await clipboard.setText(
    createBackupText({ macros: [createMacro("new")] }).padEnd(5_000_000),
  );
  await pressControl("Paste");
  await pressControl("Preview");
  expect(screen.getByText("Add 1 macro")).toBeOnTheScreen();
});

test("the Paste button refuses more than 5 MB", async () => {
  const { clipboard } = await openBackup();
  await clipboard.setText("a".repeat(5_000_001));
  await pressControl("Paste");
  expect(screen.getByRole("alert")).toHaveTextContent(/over the limit of 5 MB/);
});

test("an import of snippets returns to the list of macros", async () => {
  await renderApp();
  await openScreen("Macros");
  await pressControl("Import snippets");
  fireEvent.changeText(
    screen.getByLabelText("Converted snippets"),
    JSON.stringify({ macros: [{ trigger: "sig", expansion: "Ada" }] }),
  );
  await pressControl("Preview");
  await pressControl("Import");
  expect(screen.getByRole("button", { name: "Edit sig" })).toBeOnTheScreen();
  expect(screen.getByText("Macros imported.")).toBeOnTheScreen();
});
