import { act, screen } from "@testing-library/react-native";

import { EXERCISE_IDS } from "@/records/practice";

import { layOutView } from "./previewHelpers";
import {
  activateButton,
  createSeededStore,
  openScreen,
  pressControl,
  readStoredFields,
  renderApp,
} from "./renderApp";

jest.useFakeTimers();

const OFFER_TITLE = "Learn the gestures";

const openExercise = async (title: string, records = {}) => {
  const services = await renderApp({ store: createSeededStore(records) });
  await openScreen("Practice");
  await openScreen(title);
  await layOutView("practice-keyboard");
  return services;
};

const typeCapitalByScreenReader = () =>
  act(async () =>
    screen.getByTestId("key-h").props.onAccessibilityAction({
      nativeEvent: { actionName: "Capital H" },
    }),
  );

describe("the offer on Home", () => {
  test("opens Practice", async () => {
    await renderApp();
    await pressControl("Start practice");
    expect(screen.getByText("0 of 9 done")).toBeOnTheScreen();
  });

  test("says Continue after the first exercise", async () => {
    await renderApp({
      store: createSeededStore({ practice: { completedIds: ["symbols"] } }),
    });
    await pressControl("Continue");
    expect(screen.getByText("1 of 9 done")).toBeOnTheScreen();
  });

  test("stays dismissed after a relaunch", async () => {
    const { store } = await renderApp();
    await pressControl("Not now");
    await screen.unmountAsync();
    await renderApp({ store });
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test("is absent before the keyboard is enabled", async () => {
    await renderApp({ isEnabled: false });
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test("is absent once all exercises are done", async () => {
    await renderApp({
      store: createSeededStore({ practice: { completedIds: EXERCISE_IDS } }),
    });
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

test("Continue opens the first exercise that is not done", async () => {
  await renderApp({
    store: createSeededStore({ practice: { completedIds: ["symbols"] } }),
  });
  await openScreen("Practice");
  await pressControl("Continue");
  expect(screen.getByText(/^Swipe up on “h”/)).toBeOnTheScreen();
});

test("a screen reader's action completes an exercise", async () => {
  await openExercise("Capitals");
  await typeCapitalByScreenReader();
  expect(screen.getByText("Well done!")).toBeOnTheScreen();
});

test("saved progress keeps the ids of a later release", async () => {
  const { store } = await openExercise("Capitals", {
    practice: { completedIds: ["future"] },
  });
  await typeCapitalByScreenReader();
  expect(readStoredFields(store, "practice").completedIds).toEqual([
    "future",
    "capitals",
  ]);
});

test("a failed save of the progress can be retried", async () => {
  const { store } = await openExercise("Capitals");
  store.writeFailureCount = 2;
  await typeCapitalByScreenReader();
  await pressControl("Retry");
  expect(readStoredFields(store, "practice").completedIds).toEqual([
    "capitals",
  ]);
});

test("Start over restores the text and the first step", async () => {
  await openExercise("Undo");
  await activateButton("Delete to line start");
  await pressControl("Start over");
  expect(screen.getByTestId("preview-text")).toHaveTextContent(
    "nothing is ever lost",
  );
  expect(screen.getByText("Step 1 of 3")).toBeOnTheScreen();
});

test("quick settings and copies in an exercise reach no store or clipboard", async () => {
  const { clipboard, store } = await openExercise("Selection");
  const expectedEntries = new Map(store.entries);
  for (const name of ["Tools", "Expand selection", "Copy", "Coding layout"])
    await activateButton(name);
  expect(store.entries).toEqual(expectedEntries);
  expect(await clipboard.getText()).toBe("");
});

test.each([
  ["android", 1],
  ["ios", 0],
] as const)(
  "on %s, the reference has %i terminal sections",
  async (platform, expectedCount) => {
    await renderApp({ platform });
    await openScreen("Practice");
    await openScreen("Keys & Gestures");
    expect(screen.getByText("Delete word")).toBeOnTheScreen();
    expect(screen.queryAllByText("Terminals")).toHaveLength(expectedCount);
  },
);
