import { describeTextSafety } from "./describeTextSafety";

describeTextSafety("ts");
