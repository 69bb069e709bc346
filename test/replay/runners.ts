import { buildNativeRunner } from "../../scripts/native/runners";
import { HOST_NAMES, type HostName } from "./hosts";
import { ProcessRunner } from "./processRunner";
import { type Level, LEVELS, type Runner } from "./protocol";
import { TypeScriptRunner } from "./typescriptRunner";

const CONTROLLER_HOSTS: Record<string, HostName | undefined> = {
  swift: "ios",
  kotlin: "android",
};

export const parseLevel = (text: string): Level => {
  const level = LEVELS.find((candidate) => candidate === text);
  if (level !== undefined) return level;
  throw new Error(`Unknown level "${text}": expected engine or controller`);
};

/** An engine runs on every host, and a controller only on its own platform. */
export const listHosts = (
  engine: string,
  level: Level,
): readonly HostName[] => {
  if (level === "engine") return HOST_NAMES;
  const hostName = CONTROLLER_HOSTS[engine];
  if (hostName !== undefined) return [hostName];
  throw new Error(`The engine "${engine}" has no native controller`);
};

/** Builds a native engine first if its sources have changed. */
export const startRunner = (engine: string): Runner => {
  if (engine === "ts") return new TypeScriptRunner();
  if (engine === "swift" || engine === "kotlin")
    return new ProcessRunner(buildNativeRunner(engine));
  throw new Error(`Unknown engine "${engine}": expected ts, swift or kotlin`);
};
