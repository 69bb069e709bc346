import { readFileSync } from "node:fs";
import { join } from "node:path";

import { STORE_FULL_CODE } from "@/services/sharedStore";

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

test("the Swift bridge throws the code of a full store", () => {
  expect(readSource(`${SWIFT_DIRECTORY}/KeyboardBridgeModule.swift`)).toContain(
    `code: "${STORE_FULL_CODE}"`,
  );
});
