import { listSourceFiles, runTool } from "./tools";

// The shells and the bridge import the platform SDKs, so without those they can
// only be parsed. ktlint parses each file that it checks.
const swiftFiles = listSourceFiles("native", ".swift");
runTool("swift-format", ["lint", "--strict", "--parallel", ...swiftFiles]);
runTool("swiftc", ["-parse", ...swiftFiles]);
runTool("ktlint", listSourceFiles("native", ".kt"));
