import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";

import { createPanel, getDefaultPanel, showBasePanel } from "./board/panels";
import { createEditMemory } from "./commands/action";
import { requestCapture } from "./commands/clipboard";
import type { Host } from "./events";
import { createField } from "./field/field";
import { createHistory } from "./field/history";
import { showsClips } from "./policy";
import {
  type EngineDependencies,
  getEpochMs,
  type KeyboardState,
  resetEditing,
} from "./state";
import { loadUserRecords } from "./storage/userRecords";
import { cancelAllTouches } from "./touch/gestures";
import { createModifiers } from "./touch/modifiers";

export const openKeyboard = (
  dependencies: EngineDependencies,
  host: Host,
  time: number,
  epochMs: number,
): KeyboardState => {
  const basePanel = getDefaultPanel(host);
  const state: KeyboardState = {
    dependencies,
    epochOffset: epochMs - time,
    time,
    effects: [],
    host,
    records: loadUserRecords(dependencies, host, epochMs),
    panel: createPanel(basePanel),
    basePanel,
    board: null,
    modifiers: createModifiers(),
    touch: null,
    notice: null,
    field: createField(time + BLUEPRINT.editing.echoTimeoutMs),
    history: createHistory(),
    memory: createEditMemory(),
    queue: [],
  };
  requestCapture(state);
  return state;
};

export const changeHost = (state: KeyboardState, host: Host): void => {
  const previous = state.host;
  state.host = host;
  state.board = null;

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
  if (hasNewAccess)
    state.records = loadUserRecords(
      state.dependencies,
      host,
      getEpochMs(state),
    );
  if (hasNewField) {
    resetEditing(state);
    state.queue = [];
    state.modifiers = createModifiers();
    showBasePanel(state, getDefaultPanel(host));
  } else if (state.panel.name === "clips" && !showsClips(host)) {
    showBasePanel(state);
  }
};
