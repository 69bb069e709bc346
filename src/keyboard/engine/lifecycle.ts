import type { Host } from "@/schema/events";

import {
  type EngineDependencies,
  type Environment,
  getEpochMs,
} from "./environment";
import { FieldTarget } from "./fieldTarget";
import type { Keyboard } from "./keyboard";
import { loadLanguageConfig } from "./languages/languageIds";
import { findInitialLanguage, Languages } from "./languages/languages";
import { Modifiers } from "./modifiers";
import type { Output } from "./output";
import { Panels } from "./panels/panels";
import { loadUserRecords } from "./storage/userRecords";
import { TapResolver } from "./tap/tapResolver";
import { TouchHandler } from "./touch/touchHandler";

/** Everything that lives from an `open` event to the next `open` or `close`. */
export interface EngineState {
  readonly keyboard: Keyboard;

  readonly touchHandler: TouchHandler;
}

export const openKeyboard = (
  dependencies: EngineDependencies,
  host: Host,
  time: number,
  epochMs: number,
  utcOffsetMinutes: number,
): EngineState => {
  const records = loadUserRecords(dependencies, host, epochMs);
  const activeLanguage = findInitialLanguage(
    dependencies,
    host,
    records.settings,
  );
  const environment: Environment = {
    dependencies,
    epochOffset: epochMs - time,
    utcOffsetMinutes,
    time,
    host,
    settings: records.settings,
    language: loadLanguageConfig(dependencies.resources, activeLanguage.id),
  };
  const output: Output = { effects: [], notice: null };
  const fieldTarget = new FieldTarget(environment, output, records.macros);
  const languages = new Languages(environment, output, activeLanguage);
  const panels = new Panels(
    environment,
    output,
    fieldTarget,
    languages,
    records.remaps,
  );
  const modifiers = new Modifiers(() => panels.getInputTarget());
  const keyboard: Keyboard = {
    environment,
    output,
    panels,
    modifiers,
    languages,
    fieldTarget,
  };
  const tapResolver = new TapResolver(environment, records.keyOffsets);
  return { keyboard, touchHandler: new TouchHandler(keyboard, tapResolver) };
};

const reloadRecords = ({ keyboard, touchHandler }: EngineState): void => {
  const { environment, fieldTarget, panels } = keyboard;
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
  const { environment, fieldTarget, languages, modifiers, panels } =
    state.keyboard;
  const previous = environment.host;
  environment.host = host;

  const isResized =
    host.width !== previous.width ||
    host.screenHeight !== previous.screenHeight ||
    host.isLandscape !== previous.isLandscape;
  const hasNewAccess = host.hasFullAccess !== previous.hasFullAccess;
  const hasNewPermissions =
    hasNewAccess ||
    host.isLocked !== previous.isLocked ||
    host.allowsRewrites !== previous.allowsRewrites;
  const hasNewField = host.fieldKind !== previous.fieldKind;
  if (isResized || hasNewPermissions || hasNewField) {
    state.touchHandler.cancelTouches();
  }
  fieldTarget.handleHostChange(previous);
  if (hasNewAccess) reloadRecords(state);
  languages.handleHostChange(previous);
  if (hasNewPermissions && panels.getConfig().isPrivate) panels.closePanel();
  if (hasNewField) {
    modifiers.clearModifiers();
    panels.showDefaultPanel();
  }
  panels.refreshPanel();
};
