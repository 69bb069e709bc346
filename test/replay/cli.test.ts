import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const directory = mkdtempSync(join(tmpdir(), "replay-"));
afterAll(() => rmSync(directory, { recursive: true }));

const PASSING = {
  name: "passing",
  steps: [{ type: "hi" }],
  expect: { text: "hi‸" },
};

const replayFiles = (...contents: unknown[]) => {
  const paths = contents.map((content, index) => {
    const path = join(directory, `${index}.json`);
    writeFileSync(path, JSON.stringify(content));
    return path;
  });
  const { status, stdout, stderr } = spawnSync(
    "npm",
    ["run", "-s", "replay", "--", ...paths],
    { encoding: "utf8", maxBuffer: 1e8 },
  );
  const results = stdout
    .split("\n")
    .slice(0, -1)
    .map((line) => JSON.parse(line));
  return { status, results, stderr };
};

test("prints every result field of each scenario, in order", () => {
  const { status, results } = replayFiles(
    [PASSING],
    [{ name: "empty", steps: [] }],
  );
  expect(status).toBe(0);
  expect(results).toMatchObject([
    {
      name: "passing",
      text: "hi‸",
      shift: "off",
      panel: "letters",
      visible: true,
      height: 280,
      clipboard: "",
      clips: [],
      recents: [],
      haptics: 2,
      sentKeys: [],
    },
    { name: "empty", text: "‸", haptics: 0 },
  ]);
});

test("exits 1 and names the field when an expectation differs", () => {
  const { status, stderr } = replayFiles([
    { ...PASSING, expect: { shift: "locked" } },
  ]);
  expect(status).toBe(1);
  expect(stderr).toContain('shift is "off", expected "locked"');
});

test("a scenario that cannot run gets an error, and the rest still run", () => {
  const { status, results } = replayFiles([
    { name: "key", steps: [{ tap: "missing" }] },
    { name: "offset", steps: [{ tap: "a", at: ["left"] }] },
    null,
    PASSING,
  ]);
  expect(status).toBe(1);
  expect(results).toMatchObject([
    { name: "key", error: 'The letters panel has no key "missing"' },
    { name: "offset", error: '"at" must be a pair of numbers, not ["left"]' },
    { error: 'A scenario needs a "name" string and a "steps" array' },
    { text: "hi‸" },
  ]);
});

test("exits 2 when a file holds no array", () => {
  const { status, stderr } = replayFiles(PASSING);
  expect(status).toBe(2);
  expect(stderr).toContain("expected a JSON array of scenarios");
});

test("prints all 5,000 results of a large file through a pipe", () => {
  expect(replayFiles(Array(5_000).fill(PASSING)).results).toHaveLength(5_000);
});
