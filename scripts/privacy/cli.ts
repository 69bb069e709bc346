import { writeFileSync } from "node:fs";

import { formatPolicy, POLICY_PATH } from "./formatPolicy";

writeFileSync(POLICY_PATH, formatPolicy());
