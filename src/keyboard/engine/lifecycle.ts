import type { Host } from "@/schema/events";

import {
  type EngineDependencies,
  type Environment,
  getEpochMs,
} from "./environment";
import { FieldTarget } from "./fieldTarget";
import { createPanel, getDefaultPanel, showBasePanel } from "./layout/panels";
import type { Output } from "./output";
import { showsClips } from "./policy";
import type { KeyboardState } from "./state";
import { loadUserRecords } from "./storage/userRecords";
import { TapResolver } from "./tap/tapResolver";
import { cancelAllTouches } from "./touch/gestures";
import { createModifiers } from "./touch/modifiers";

export const openKeyboard = (
  dependencies: EngineDependencies,
  host: Host,
  time: number,
  epochMs: number,
): KeyboardState => {
  const records = loadUserRecords(dependencies, host, epochMs);
  const environment: Environment = {
    dependencies,
    epochOffset: epochMs - time,
    time,
    host,
    settings: records.settings,
  };
  const output: Output = { effects: [], notice: null };
  const basePanel = getDefaultPanel(host);
  return {
    environment,
    output,
    fieldTarget: new FieldTarget(environment, output, records.macros),
    tapResolver: new TapResolver(environment, records.keyOffsets),
    records,
    panel: createPanel(basePanel),
    basePanel,
    layout: null,
    modifiers: createModifiers(),
    touch: null,
  };
};

export const changeHost = (state: KeyboardState, host: Host): void => {
  const { environment } = state;
  const previous = environment.host;
  environment.host = host;
  state.layout = null;
  state.fieldTarget.handleHostChange(previous);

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
    cancelAllTouches(state);
  }
  if (hasNewAccess) {
    const records = loadUserRecords(
      environment.dependencies,
      host,
      getEpochMs(environment),
    );
    state.records = records;
    environment.settings = records.settings;
    state.fieldTarget.setMacros(records.macros);
    state.tapResolver = new TapResolver(environment, records.keyOffsets);
  }
  if (hasNewField) {
    state.modifiers = createModifiers();
    showBasePanel(state, getDefaultPanel(host));
  } else if (state.panel.name === "clips" && !showsClips(host)) {
    showBasePanel(state);
  }
};
