import { listUnexplainedErrors } from "../../scripts/native/kotlinDiagnostics";

const formatError = (path, kind, name, sourceLine) =>
  `${path}:1:1: error: [${kind}] Unresolved reference '${name}'.\n${sourceLine}\n^\n`;

const formatMissingName = (path, name) =>
  formatError(path, "UNRESOLVED_REFERENCE", name, `${name}()`);

const VIEW_IMPORT = formatError(
  "native/A.kt",
  "UNRESOLVED_IMPORT",
  "android",
  "import android.view.View",
);

test("an import from Android explains the missing class", () => {
  const output = VIEW_IMPORT + formatMissingName("native/A.kt", "View");
  expect(listUnexplainedErrors(output)).toEqual([]);
});

test("an import in another file explains nothing", () => {
  const output = VIEW_IMPORT + formatMissingName("native/B.kt", "View");
  expect(listUnexplainedErrors(output)).toEqual([
    "native/B.kt:1:1: Unresolved reference 'View'.",
  ]);
});

test("a missing import from the project is an error", () => {
  const output = formatError(
    "native/A.kt",
    "UNRESOLVED_IMPORT",
    "Board",
    "import app.precisionkeyboard.engine.Board",
  );
  expect(listUnexplainedErrors(output)).toHaveLength(1);
});

test("errors in the libraries' sources are ignored", () => {
  const output = VIEW_IMPORT + formatMissingName("node_modules/A.kt", "Bundle");
  expect(listUnexplainedErrors(output)).toEqual([]);
});

test("a run that checked nothing throws", () => {
  expect(() => listUnexplainedErrors("error: out of memory")).toThrow(
    "no missing name",
  );
});
