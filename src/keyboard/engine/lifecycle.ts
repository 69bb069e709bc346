import type { Host } from "@/schema/events";

import {
  type EngineDependencies,
  type Environment,
  getEpochMs,
} from "./environment";
import { FieldTarget } from "./fieldTarget";
import type { Keyboard } from "./keyCommands";
import { Modifiers } from "./modifiers";
import type { Output } from "./output";
import { Panels } from "./panels/panels";
import { loadUserRecords } from "./storage/userRecords";
import { TapResolver } from "./tap/tapResolver";
import { TouchHandler } from "./touch/touchHandler";

/** Everything that lives from an `open` event to the next `open` or `close`. */
export interface EngineState {
  readonly keyboard: Keyboard;
  readonly fieldTarget: FieldTarget;
  readonly touchHandler: TouchHandler;
}

export const openKeyboard = (
  dependencies: EngineDependencies,
  host: Host,
  time: number,
  epochMs: number,
): EngineState => {
  const records = loadUserRecords(dependencies, host, epochMs);
  const environment: Environment = {
    dependencies,
    epochOffset: epochMs - time,
    time,
    host,
    settings: records.settings,
  };
  const output: Output = { effects: [], notice: null };
  const fieldTarget = new FieldTarget(environment, output, records.macros);
  const keyboard: Keyboard = {
    environment,
    output,
    panels: new Panels(environment, records.remaps),
    modifiers: new Modifiers(fieldTarget),
    inputTarget: fieldTarget,
  };
  const tapResolver = new TapResolver(environment, records.keyOffsets);
  return {
    keyboard,
    fieldTarget,
    touchHandler: new TouchHandler(keyboard, tapResolver),
  };
};

const reloadRecords = ({
  keyboard,
  fieldTarget,
  touchHandler,
}: EngineState): void => {
  const { environment, panels } = keyboard;
  const records = loadUserRecords(
    environment.dependencies,
    environment.host,
    getEpochMs(environment),
  );
  environment.settings = records.settings;
  panels.setRemaps(records.remaps);
  fieldTarget.setMacros(records.macros);
  touchHandler.tapResolver = new TapResolver(environment, records.keyOffsets);
};

export const changeHost = (state: EngineState, host: Host): void => {
  const { environment, modifiers, panels } = state.keyboard;
  const previous = environment.host;
  environment.host = host;

  const isResized =
    host.width !== previous.width ||
    host.screenHeight !== previous.screenHeight ||
    host.isLandscape !== previous.isLandscape;
  const hasNewAccess = host.hasFullAccess !== previous.hasFullAccess;
  const hasNewField = host.fieldKind !== previous.fieldKind;
  if (
    isResized ||
    hasNewAccess ||
    hasNewField ||
    host.isLocked !== previous.isLocked
  ) {
    state.touchHandler.cancelTouches();
  }
  state.fieldTarget.handleHostChange(previous);
  if (hasNewAccess) reloadRecords(state);
  if (hasNewField) {
    modifiers.clearModifiers();
    panels.showDefaultPanel();
  }
  panels.refreshPanel();
};
