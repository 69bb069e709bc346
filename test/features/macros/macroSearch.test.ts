import { createMacro } from "@test/fixtures/records";

import {
  buildSearchIndex,
  searchMacros,
} from "@/features/Macros/services/macroSearch";

const index = buildSearchIndex([
  createMacro("addr", "Design Café (rear door)"),
  createMacro("sig", "Best regards"),
]);

test.each([
  ["ranks triggers before expansions", "sig", ["sig", "addr"]],
  ["ignores case and outer spaces", " BEST ", ["sig"]],
  ["matches a decomposed accent", "cafe\u0301", ["addr"]],
  ["ignores accents", "cafe (", ["addr"]],
  ["takes regular expression syntax literally", "(rear", ["addr"]],
])("search %s", (_name, query, expected) => {
  expect(searchMacros(index, query).map((macro) => macro.trigger)).toEqual(
    expected,
  );
});
