import { setStringAsync } from "expo-clipboard";
import { impactAsync, performAndroidHapticsAsync } from "expo-haptics";
import { AppState, DeviceEventEmitter, Platform, Share } from "react-native";

import { deviceServices } from "@/services/device/deviceServices";
import { keyboardBridge } from "@/services/device/keyboardBridge";

jest.mock("expo-clipboard");
jest.mock("expo-haptics");
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "de-AT" }, { languageTag: "en-GB" }],
}));
jest.mock("@/services/device/keyboardBridge", () => ({
  keyboardBridge: {
    getValue: jest.fn(),
    setValue: jest.fn(),
    copyLocalOnly: jest.fn(),
  },
}));

const { clipboard, haptics, keyboardSystem, shareSheet, store } =
  deviceServices;

const setPlatform = (platform) =>
  jest.replaceProperty(Platform, "OS", platform);

beforeEach(() => jest.clearAllMocks());

test("locales lists the language tags in the phone's order", () => {
  expect(deviceServices.locales.getLanguageTags()).toEqual(["de-AT", "en-GB"]);
});

describe("store", () => {
  test("returns null when the bridge has no value", () => {
    keyboardBridge.getValue.mockReturnValueOnce(undefined);
    expect(store.get("settings")).toBeNull();
  });

  test("propagates a failed write", () => {
    keyboardBridge.setValue.mockImplementationOnce(() => {
      throw new Error("No space left on device");
    });
    expect(() => store.set("settings", "{}")).toThrow(
      "No space left on device",
    );
  });
});

describe("clipboard", () => {
  test("copies as local only on iOS", async () => {
    setPlatform("ios");
    await clipboard.setText("text");
    expect(keyboardBridge.copyLocalOnly).toHaveBeenCalledWith("text");
    expect(setStringAsync).not.toHaveBeenCalled();
  });

  test("copies through expo-clipboard on Android", async () => {
    setPlatform("android");
    await clipboard.setText("text");
    expect(setStringAsync).toHaveBeenCalledWith("text");
  });
});

describe("haptics", () => {
  test("plays a light impact on iOS", () => {
    setPlatform("ios");
    haptics.playImpact();
    expect(impactAsync).toHaveBeenCalledWith("light");
  });

  test("plays the keyboard tap, which needs no permission, on Android", () => {
    setPlatform("android");
    haptics.playImpact();
    expect(performAndroidHapticsAsync).toHaveBeenCalledWith("keyboard-tap");
    expect(impactAsync).not.toHaveBeenCalled();
  });
});

describe("change listener", () => {
  const listener = jest.fn();
  let unsubscribe;

  const addListener = (platform) => {
    setPlatform(platform);
    unsubscribe = keyboardSystem.addChangeListener(listener);
  };

  const emitAppStateEvent = (type, state) => {
    for (const [subscribedType, handler] of AppState.addEventListener.mock
      .calls) {
      if (subscribedType === type) handler(state);
    }
  };

  afterEach(() => unsubscribe());

  test.each([
    { platform: "ios", type: "change", state: "active", callCount: 1 },
    { platform: "ios", type: "change", state: "background", callCount: 0 },
    { platform: "android", type: "change", state: "active", callCount: 0 },
    { platform: "android", type: "focus", state: "active", callCount: 1 },
  ])(
    "runs $callCount times for $type while $state on $platform",
    ({ platform, type, state, callCount }) => {
      addListener(platform);
      emitAppStateEvent(type, state);
      expect(listener).toHaveBeenCalledTimes(callCount);
    },
  );

  test("runs when the system keyboard hides", () => {
    addListener("ios");
    DeviceEventEmitter.emit("keyboardDidHide");
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("does not run after unsubscribing", () => {
    addListener("ios");
    unsubscribe();
    DeviceEventEmitter.emit("keyboardDidHide");
    expect(listener).not.toHaveBeenCalled();
  });
});

test("the share sheet shares text as a message", async () => {
  const share = jest
    .spyOn(Share, "share")
    .mockResolvedValue({ action: Share.sharedAction });
  await shareSheet.shareText("text");
  expect(share).toHaveBeenCalledWith({ message: "text" });
});
