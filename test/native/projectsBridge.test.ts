import { readFileSync } from "node:fs";
import { join } from "node:path";

import { RECORD_KEYS } from "@/records/record";

import { PROJECT_ROOT } from "../../scripts/native/tools";

// No compiler checks the bridge across languages, so these tests compare the sources.

const SWIFT_DIRECTORY = "native/bridge/ios";
const KOTLIN_DIRECTORY =
  "native/bridge/android/src/main/java/app/precisionkeyboard/bridge";

const readSource = (path) => readFileSync(join(PROJECT_ROOT, path), "utf8");

const listNames = (path, pattern) =>
  [...readSource(path).matchAll(pattern)].map(([, name]) => name).sort();

test.each([
  [
    `${SWIFT_DIRECTORY}/KeyboardBridgeModule.swift`,
    ["showKeyboardPicker", "setFullAccess"],
  ],
  [`${KOTLIN_DIRECTORY}/KeyboardBridgeModule.kt`, ["copyLocalOnly"]],
])(
  "%s defines the functions that TypeScript declares",
  (path, otherPlatformNames) => {
    const expectedNames = listNames(
      "src/services/device/keyboardBridge.ts",
      /^ {2}(\w+)\(/gm,
    ).filter((name) => !otherPlatformNames.includes(name));
    expect(listNames(path, /Function.*?\("(\w+)"\)/g)).toEqual(expectedNames);
  },
);

test.each([
  `${SWIFT_DIRECTORY}/Shared/KeyValueStore.swift`,
  `${KOTLIN_DIRECTORY}/PreferencesStore.kt`,
])("%s recognizes the keys of clips", (path) => {
  const { clipPrefix, damagedPrefix } = RECORD_KEYS;
  expect(readSource(path)).toContain(
    `"${clipPrefix}", "${damagedPrefix}${clipPrefix}"`,
  );
});
