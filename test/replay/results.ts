import { readClips } from "@/records/clips";
import { readList, RECORD_KEYS, toText } from "@/records/record";

import type { SimulatedPhone } from "./simulatedPhone";

export const collectResult = (phone: SimulatedPhone) => {
  const { field, drawing, effects, stores } = phone;
  const countEffects = (type: string) =>
    effects.filter((effect) => effect.type === type).length;
  return {
    text:
      phone.host.fieldKind === "terminal"
        ? field.before + field.selected + field.after
        : field.getText(),
    shift: drawing.shift,
    panel: drawing.panel,
    visible: phone.isVisible,
    height: drawing.height,
    clipboard: phone.clipboard.text,
    clips: (readClips(stores.shared) ?? []).map((clip) => clip.text),
    recents: readList(stores.local, RECORD_KEYS.recentEmoji, (item) =>
      toText(item.emoji),
    ).items,
    haptics: countEffects("haptic"),
    sentKeys: effects
      .filter((effect) => effect.type === "sendKey")
      .map(
        ({ key, ctrl, alt }) =>
          `${ctrl ? "ctrl+" : ""}${alt ? "alt+" : ""}${key}`,
      ),
    clicks: countEffects("click"),
    returnActions: countEffects("performReturnAction"),
    notice: drawing.notice,
  };
};

export type ScenarioResult = ReturnType<typeof collectResult>;
