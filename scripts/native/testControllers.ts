// Runs the tests of the Swift and Kotlin controllers, which need no platform SDK.
import { buildKotlinProgram } from "./kotlin";
import { prepareBuild } from "./runners";
import { prepareSwiftPackage } from "./swift";
import { runTool } from "./tools";

const swift = prepareBuild("swift");
runTool("swift", ["test", ...prepareSwiftPackage(swift.buildDirectory)]);

const kotlin = prepareBuild("kotlin");
runTool("java", [
  ...buildKotlinProgram("test", kotlin.buildDirectory),
  kotlin.resourceDirectory,
]);
