import { fireEvent, screen } from "@testing-library/react-native";

import {
  createSeededStore,
  openScreen,
  pressControl,
  readStoredFields,
  renderApp,
  SAVE_FAILURE,
} from "./renderApp";

jest.useFakeTimers();

const openResetDialog = async () => {
  const calibration = {
    items: [{ keyId: "a", dx: 0.1, dy: 0.1, n: 12 }],
    sampleCount: 12,
  };
  const { store } = await renderApp({
    store: createSeededStore({ calibration }),
  });
  await openScreen("Calibration");
  await pressControl("Reset");
  return store;
};

test("a cancelled Reset keeps the samples", async () => {
  const store = await openResetDialog();
  await pressControl("Cancel");
  expect(readStoredFields(store, "calibration").sampleCount).toBe(12);
});

test("a confirmed Reset deletes the samples", async () => {
  const store = await openResetDialog();
  await pressControl("Delete samples");
  expect(screen.getByText("0 samples")).toBeOnTheScreen();
  expect(readStoredFields(store, "calibration").items).toEqual([]);
});

test("a failed Reset is reported", async () => {
  const store = await openResetDialog();
  store.writeFailureCount = 2;
  await pressControl("Delete samples");
  expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
  expect(screen.getByText("12 samples")).toBeOnTheScreen();
});

test("a repaired record is reported as damaged", async () => {
  await renderApp({
    store: createSeededStore({ calibration: { items: [], repaired: true } }),
  });
  await openScreen("Calibration");
  expect(screen.getByText(/were damaged/)).toBeOnTheScreen();
});

test("choosing another enabled language shows its sentence and keys", async () => {
  await renderApp({
    store: createSeededStore({ settings: { languages: ["en", "ru"] } }),
  });
  await openScreen("Calibration");
  await pressControl("Русский", "radio");
  expect(screen.getByTestId("calibration-sentence")).toHaveTextContent(
    /^съешь же/,
  );
  fireEvent(screen.getByTestId("calibration-keyboard"), "layout", {
    nativeEvent: { layout: { width: 390 } },
  });
  expect(screen.getByLabelText("ж")).toBeOnTheScreen();
});
