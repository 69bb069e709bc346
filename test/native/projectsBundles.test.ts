import { assertReleaseSources } from "../../scripts/native/bundleSources";

const RELEASE_SOURCES = ["/index.ts", "/src/services/device/deviceServices.ts"];

test.each(["/dev/index.tsx", "/test/standIns/memoryStore.ts"])(
  "rejects a bundle that contains %s",
  (source) => {
    expect(() => assertReleaseSources([...RELEASE_SOURCES, source])).toThrow(
      source,
    );
  },
);

test("accepts a dependency's own dev directory", () => {
  const sources = [...RELEASE_SOURCES, "/node_modules/library/dev/index.js"];
  expect(() => assertReleaseSources(sources)).not.toThrow();
});

test("rejects a source map in another path format", () => {
  const sources = RELEASE_SOURCES.map((source) => `/checkout${source}`);
  expect(() => assertReleaseSources(sources)).toThrow("does not contain");
});
