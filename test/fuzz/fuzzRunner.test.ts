import { HOST_NAMES } from "../replay/hosts";
import type { EngineRequest, Runner, StoreWrite } from "../replay/protocol";
import { TypeScriptRunner } from "../replay/typescriptRunner";
import { fuzzRunner } from "./fuzzRunner";

const EVENT_COUNT = 1_500;

const fuzzEngine = (runner: Runner, seed: number, minEventCount: number) =>
  fuzzRunner(runner, {
    level: "engine",
    hostNames: HOST_NAMES,
    seed,
    minEventCount,
  });

/** Fuzzes a TypeScript runner whose responses pass through a JSON replacer. */
const fuzzAlteredRunner = (
  replaceValue: (name: string, value: any) => unknown,
) => {
  const runner = new TypeScriptRunner();
  const altered = {
    sendRequest: (request: EngineRequest) =>
      JSON.parse(JSON.stringify(runner.sendRequest(request), replaceValue)),
    close: () => runner.close(),
  };
  return fuzzEngine(altered, 7, EVENT_COUNT);
};

const fuzzAlteredProperty = (
  property: string,
  alterValue: (value: any) => unknown,
) =>
  fuzzAlteredRunner((name, value) =>
    name === property && value !== null ? alterValue(value) : value,
  );

test("the engine agrees with itself and never throws", () => {
  expect(fuzzEngine(new TypeScriptRunner(), 1, 10_000)).toBeGreaterThanOrEqual(
    10_000,
  );
});

test("a failure names the seed, the last requests and the differing path", () => {
  expect(() => fuzzAlteredProperty("background", () => "red")).toThrow(
    /^Seed 7 failed at event 1\..*"type":"open".*\nresponse\.drawing\.background is "red", expected "#/s,
  );
});

test.each([
  ["effects", (effects: unknown[]) => effects.slice(1), /response\.effects\.0/],
  ["overlays", (boxes: unknown[]) => [...boxes, null], /overlays\.length/],
  ["wakeTime", (time: number) => time + 1, /response\.wakeTime/],
  ["radius", (radius: number) => radius + 1e-5, /keys\.0\.box\.radius/],
  ["text", (text: string) => text.normalize("NFD"), /response\.\S+\.text is/],
  ["value", () => '{"version":true}', /writes\.0\.value/],
])("an altered %s is a difference", (property, alterValue, message) => {
  expect(() => fuzzAlteredProperty(property, alterValue)).toThrow(message);
});

test("a rounding error is no difference", () => {
  expect(() => fuzzAlteredProperty("x", (x) => x + 1e-7)).not.toThrow();
});

test("the formatting of a stored value is no difference", () => {
  const indentSettings = (write: StoreWrite) =>
    write.key === "settings"
      ? { ...write, value: JSON.stringify(JSON.parse(write.value!), null, 2) }
      : write;
  expect(() =>
    fuzzAlteredProperty("writes", (writes) => writes.map(indentSettings)),
  ).not.toThrow();
});

test("an omitted null is no difference", () => {
  expect(() =>
    fuzzAlteredRunner((_, value) => value ?? undefined),
  ).not.toThrow();
});
