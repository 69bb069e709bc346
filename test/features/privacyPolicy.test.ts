import { readFileSync } from "node:fs";

import { formatPolicy, POLICY_PATH } from "../../scripts/privacy/formatPolicy";

test("the published policy has the text of the Privacy screen", () => {
  expect(readFileSync(POLICY_PATH, "utf8")).toBe(formatPolicy());
});
