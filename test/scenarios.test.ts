import { describeScenarios } from "./replay/describeScenarios";

describeScenarios("ts");
