import { readClip, readClipSummaries } from "@/records/clips";
import { toText } from "@/records/json";
import { readList } from "@/records/record";
import { RECORD_KEYS } from "@/schema/records";

import { formatKeyEvent } from "../editors/keyEvents";
import type { SimulatedPhone } from "./simulatedPhone";

/**
 * Returns the engine's `sendKey` effects that reached the app. A controller may
 * send further key events, such as Delete for a `backspace` effect.
 */
const listDeliveredKeys = ({ effects, field }: SimulatedPhone) => {
  let searchIndex = 0;
  return effects
    .filter((effect) => effect.type === "sendKey")
    .map(formatKeyEvent)
    .filter((name) => {
      const index = field.receivedKeys.indexOf(name, searchIndex);
      if (index >= 0) searchIndex = index + 1;
      return index >= 0;
    });
};

export const collectResult = (phone: SimulatedPhone) => {
  const { field, drawing, effects, stores } = phone;
  const countEffects = (type: string) =>
    effects.filter((effect) => effect.type === type).length;
  return {
    text: phone.host.fieldKind === "terminal" ? field.value : field.getText(),
    shift: drawing.shift,
    panel: drawing.panel,
    visible: phone.isVisible,
    height: drawing.height,
    clipboard: phone.clipboard.text,
    clips: (readClipSummaries(stores.shared) ?? []).map(
      ({ id }) => readClip(stores.shared, id)!.text,
    ),
    recents: readList(stores.local, {
      key: RECORD_KEYS.recentEmoji,
      migrations: [],
      parseItem: (item) => toText(item.emoji),
    }).items,
    haptics: countEffects("haptic"),
    sentKeys: listDeliveredKeys(phone),
    clicks: countEffects("click"),
    returnActions: field.submittedValues.length,
    submitted: field.submittedValues,
    previousFields: field.previousValues,
    notice: drawing.notice,
  };
};

export type ScenarioResult = ReturnType<typeof collectResult>;
