import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from "@testing-library/react-native";

import { App } from "@/app/App";
import type { ViewportSize } from "@/context/ViewportContext";
import { MemoryStore } from "@test/standIns/memoryStore";
import { createStandInServices } from "@test/standIns/services";

export const SAVE_FAILURE = "Couldn't save. Try again.";

/** The traits by which both keyboards recognise a field without macros. */
export const NO_MACRO_PROPS = {
  autoCorrect: false,
  multiline: false,
  smartInsertDelete: false,
  textContentType: "nameSuffix",
};

/** Returns a store whose Setup Guide has been seen. */
export const createSeededStore = (records: Record<string, object> = {}) =>
  new MemoryStore(
    Object.fromEntries(
      Object.entries({ setup: {}, ...records }).map(([key, fields]) => [
        key,
        JSON.stringify({ version: 1, ...fields }),
      ]),
    ),
  );

export const readStoredFields = (store: MemoryStore, key: string) =>
  JSON.parse(store.entries.get(key) ?? "null");

type RenderOptions = Parameters<typeof createStandInServices>[0] & {
  viewportSize?: ViewportSize;
};

export const renderApp = async ({
  viewportSize = { width: 390, height: 844 },
  ...options
}: RenderOptions = {}) => {
  const services = createStandInServices({
    store: createSeededStore(),
    ...options,
  });
  await renderAsync(
    <App
      services={services}
      systemAppearance="light"
      viewportSize={viewportSize}
    />,
  );
  return services;
};

/** Also runs the resulting animations, so it needs Jest's fake timers. */
export const pressControl = async (name: string | RegExp, role = "button") => {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(500));
};

/** Opens a screen from Home. */
export const openScreen = (title: string) =>
  pressControl(new RegExp(`^${title},`));

/**
 * Activates a button as a screen reader does. `fireEvent` would skip a key,
 * because keys leave the touch responder role to the keyboard.
 */
export const activateButton = (name: string) =>
  act(async () => {
    screen
      .getByLabelText(name)
      .props.onAccessibilityAction({ nativeEvent: { actionName: "activate" } });
  });
