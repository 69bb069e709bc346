// Type-checks the sources that need a platform SDK, without one.
import { typecheckKotlin } from "./kotlinTypecheck";
import { typecheckSwift } from "./swiftTypecheck";

const errors = [...typecheckSwift(), ...typecheckKotlin()];
for (const error of errors) console.error(error);
if (errors.length > 0) {
  console.error(
    `${errors.length} errors are not explained by a missing platform name; see docs/testing.md.`,
  );
  process.exitCode = 1;
}
