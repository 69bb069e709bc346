import { act, fireEvent, screen } from "@testing-library/react-native";

import { createSeededStore, openScreen, renderApp } from "./renderApp";

/** A keyboard draws its keys only once it has a width. */
export const layOutView = (testId: string, height = 280) =>
  act(async () =>
    fireEvent(screen.getByTestId(testId), "layout", {
      nativeEvent: { layout: { width: 390, height } },
    }),
  );

/** Opens a screen from Home, with `settings` stored and its preview laid out. */
export const openPreviewScreen = async (
  title: string,
  settings: object = {},
  options: Parameters<typeof renderApp>[0] = {},
) => {
  const services = await renderApp({
    store: createSeededStore({ settings }),
    ...options,
  });
  await openScreen(title);
  await layOutView("preview-screen", 800);
  await layOutView("preview-keyboard");
  return services;
};
