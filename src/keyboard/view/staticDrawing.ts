import type { Drawing } from "@/schema/drawing";
import { Engine } from "@/keyboard/engine/engine";
import type { Host } from "@/schema/events";
import type { EngineDependencies } from "@/keyboard/engine/environment";
import { readWallClock } from "./wallClock";

/** Describes the keyboard as it would appear now in `host`. */
export const createStaticDrawing = (
  dependencies: EngineDependencies,
  host: Host,
): Drawing => {
  const engine = new Engine(dependencies);
  engine.handleEvent({ type: "open", host, ...readWallClock(), time: 0 });
  const drawing = engine.getDrawing();
  if (drawing === null) throw new Error("Engine has no drawing after `open`");
  return drawing;
};
