import { act, fireEvent, screen } from "@testing-library/react-native";

import { LANGUAGE_CATALOG } from "@/keyboard/config/languages/catalog";

import { layOutView, openPreviewScreen } from "./previewHelpers";
import { pressControl, readStoredFields, SAVE_FAILURE } from "./renderApp";

jest.useFakeTimers();

const openLanguages = async (
  languages: string[],
  systemLanguages = ["en-US"],
) => {
  const services = await openPreviewScreen(
    "Languages",
    { languages },
    { systemLanguages },
  );
  const readLanguages = () =>
    readStoredFields(services.store, "settings").languages;
  return { ...services, readLanguages };
};

const listShownNames = () =>
  screen
    .getAllByRole("button", { name: /^Preview / })
    .map(({ props }) => props.accessibilityLabel.replace("Preview ", ""));

/** By text, since the preview has an Undo key too. */
const pressUndo = async () => {
  fireEvent.press(screen.getByText("Undo"));
  await act(() => jest.advanceTimersByTimeAsync(500));
};

const searchCatalog = async (query: string) => {
  await pressControl("Add language");
  fireEvent.changeText(screen.getByLabelText("Search languages"), query);
};

test("an empty setting shows English, then the phone's languages", async () => {
  await openLanguages([], ["de-AT", "ja-JP", "en-GB"]);
  expect(listShownNames()).toEqual(["English", "Deutsch"]);
});

test("a language added to the phone appears on return to the app", async () => {
  const { keyboardSystem, locales } = await openLanguages([]);
  locales.languageTags = ["en-US", "pl-PL"];
  await act(async () => keyboardSystem.notifyListeners());
  expect(listShownNames()).toEqual(["English", "Polski"]);
});

test("the list can return to the phone's languages", async () => {
  const { readLanguages } = await openLanguages(["fr"]);
  await pressControl("Use phone's languages");
  expect(readLanguages()).toEqual([]);
});

describe("adding", () => {
  test("keeps the phone's languages", async () => {
    const { readLanguages } = await openLanguages([], ["de-DE"]);
    await searchCatalog("greek");
    await pressControl("Add Greek");
    expect(readLanguages()).toEqual(["en", "de", "el"]);
  });

  test("shows the new language in the preview", async () => {
    await openLanguages([]);
    await searchCatalog("greek");
    await pressControl("Add Greek");
    await layOutView("preview-keyboard");
    expect(screen.getByLabelText("λ")).toBeOnTheScreen();
  });

  test("is disabled for an enabled language", async () => {
    await openLanguages(["de"]);
    await searchCatalog("german");
    expect(screen.getByLabelText("German, added")).toBeDisabled();
  });

  test("says when nothing matches", async () => {
    await openLanguages([]);
    await searchCatalog("klingon");
    expect(screen.getByText(/No language matches/)).toBeOnTheScreen();
  });

  test("stays in the catalogue after a failed save", async () => {
    const { store } = await openLanguages([]);
    await searchCatalog("greek");
    store.writeFailureCount = 2;
    await pressControl("Add Greek");
    expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
    expect(screen.getByLabelText("Add Greek")).toBeOnTheScreen();
  });

  test("explains the limit", async () => {
    await openLanguages(
      LANGUAGE_CATALOG.map(({ tag }) => (tag === "el" ? "en:dvorak" : tag)),
    );
    await searchCatalog("greek");
    await pressControl("Add Greek");
    expect(screen.getByText(/You can have 40 languages/)).toBeOnTheScreen();
  });
});

test("a language moves down by one", async () => {
  const { readLanguages } = await openLanguages(["en", "de", "fr"]);
  await pressControl("Move English down");
  expect(readLanguages()).toEqual(["de", "en", "fr"]);
});

test("Undo restores a removed language at its index", async () => {
  const { readLanguages } = await openLanguages(["en", "de", "fr"]);
  await pressControl("Remove Deutsch");
  expect(readLanguages()).toEqual(["en", "fr"]);
  await pressUndo();
  expect(readLanguages()).toEqual(["en", "de", "fr"]);
});

test("Undo is offered again after a failed write", async () => {
  const { readLanguages, store } = await openLanguages(["en", "de"]);
  await pressControl("Remove Deutsch");
  store.writeFailureCount = 2;
  await pressUndo();
  await pressUndo();
  expect(readLanguages()).toEqual(["en", "de"]);
});

describe("Undo of a return to the phone's languages", () => {
  test("restores the list", async () => {
    const { readLanguages } = await openLanguages(["fr", "el"]);
    await pressControl("Use phone's languages");
    await pressUndo();
    expect(readLanguages()).toEqual(["fr", "el"]);
  });

  test("keeps a newer list", async () => {
    const { readLanguages } = await openLanguages(["fr", "el"]);
    await pressControl("Use phone's languages");
    await pressControl("Dvorak", "radio");
    await pressUndo();
    expect(readLanguages()).toEqual(["en:dvorak"]);
  });
});

test("the only language cannot be removed", async () => {
  await openLanguages(["de"]);
  expect(screen.queryByLabelText("Remove Deutsch")).toBeNull();
});

test("an arrangement replaces the entry and keeps unknown ids", async () => {
  const { readLanguages } = await openLanguages(["en", "de", "tlh"]);
  await pressControl("Dvorak", "radio");
  expect(readLanguages()).toEqual(["en:dvorak", "de", "tlh"]);
});

test("a language with one arrangement offers no choice", async () => {
  await openLanguages(["en", "el"]);
  await pressControl("Preview Ελληνικά");
  expect(screen.queryByRole("radio")).toBeNull();
});
