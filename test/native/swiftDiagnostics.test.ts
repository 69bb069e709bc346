import { listUnexplainedErrors } from "../../scripts/native/swiftDiagnostics";

const CONFORMANCE_ERROR = "type 'View' does not conform to protocol 'Surface'";

const formatDiagnostic = (severity: string, message: string, sourceLine = "") =>
  `View.swift:1:2: ${severity}: ${message}\n${sourceLine}\n ^\n`;

test.each([
  "cannot find type 'UIView' in scope",
  "cannot find 'textDocumentProxy' in scope",
  "method does not override any method from its superclass",
])("accepts the error %s", (message) => {
  expect(listUnexplainedErrors(formatDiagnostic("error", message))).toEqual([]);
});

test.each([
  "cannot find 'KeyboardControler' in scope",
  "value of type 'KeyboardController' has no member 'reopen'",
  "cannot convert value of type 'Rect' to expected argument type 'DisplayList'",
])("reports the error %s", (message) => {
  expect(listUnexplainedErrors(formatDiagnostic("error", message))).toEqual([
    `View.swift:1:2: ${message}`,
  ]);
});

test.each([
  ["dismissKeyboard", 0],
  ["playHaptic", 1],
])("a conformance that lacks %s gives %i errors", (name, expectedCount) => {
  const output =
    formatDiagnostic("error", CONFORMANCE_ERROR) +
    formatDiagnostic("note", `protocol requires function '${name}()'`);
  expect(listUnexplainedErrors(output)).toHaveLength(expectedCount);
});

test.each([
  ["Element(accessibilityContainer: self)", 0],
  ["controller.open(host: host)", 1],
])("an extra argument in %s gives %i errors", (sourceLine, expectedCount) => {
  const message = "argument passed to call that takes no arguments";
  const output = formatDiagnostic("error", message, sourceLine);
  expect(listUnexplainedErrors(output)).toHaveLength(expectedCount);
});

test("throws if swiftc reported no error at all", () => {
  expect(() => listUnexplainedErrors("")).toThrow("no missing name");
});
