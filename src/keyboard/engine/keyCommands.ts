import type { KeyAction } from "@/schema/commands";
import { SETTING_DEFINITIONS, type SettingName } from "@/schema/settings";

import { runItemOperation } from "./itemCommands";
import { type Keyboard, type KeyPress, sendInput } from "./keyboard";
import { getHeightSetting, isPhoneInLandscape } from "./layout/sizing";
import { changeQuickSetting } from "./storage/quickSettings";

const changeSetting = (
  { environment, output, panels }: Keyboard,
  name: SettingName,
  value: string | number | boolean,
): void => {
  changeQuickSetting(environment, output, name, value);
  panels.refreshPanel();
};

/** Skips the steps that the screen's limit would hide. */
const changeHeight = (keyboard: Keyboard, direction: number): void => {
  const { host, settings } = keyboard.environment;
  const { step } = SETTING_DEFINITIONS.heightPct;
  const current = Math.min(
    getHeightSetting(host, settings),
    Math.ceil(keyboard.panels.getLayout().heightPct / step) * step,
  );
  changeSetting(
    keyboard,
    isPhoneInLandscape(host) ? "landscapeHeightPct" : "heightPct",
    current + direction * step,
  );
};

export const runKeyAction = (
  keyboard: Keyboard,
  { command, keyEvent }: KeyAction,
  press: KeyPress,
): void => {
  const { fieldTarget, languages, modifiers, panels } = keyboard;
  const { settings } = keyboard.environment;
  switch (command.type) {
    case "none":
      return;
    case "edit":
      return sendInput(
        keyboard,
        panels.getInputTarget(),
        command.edit,
        keyEvent,
        press,
      );
    case "commentWithStyle":
      changeSetting(keyboard, "commentStyle", command.style);
      return sendInput(keyboard, fieldTarget, { type: "comment" }, null, press);
    case "modifier":
      return modifiers.cycleModifier(command.modifier);
    case "item":
      return runItemOperation(keyboard, command.operation, press);
    case "togglePanel":
      return panels.togglePanel(command.panel);
    case "closePanel":
      return panels.closePanel();
    case "showCategory":
      return panels.showCategory(command.category);
    case "turnPage":
      return panels.turnPage(command.step);
    case "nextLanguage":
      languages.selectNextLanguage();
      return panels.refreshPanel();
    case "setLayout":
      return changeSetting(keyboard, "layout", command.layout);
    case "setPosition":
      return changeSetting(keyboard, "position", command.position);
    case "toggleRows": {
      const { min, max } = SETTING_DEFINITIONS.rowMode;
      return changeSetting(
        keyboard,
        "rowMode",
        settings.rowMode === min ? max : min,
      );
    }
    case "changeHeight":
      return changeHeight(keyboard, command.step);
    case "toggleRaw":
      return changeSetting(keyboard, "raw", !settings.raw);
    case "nextKeyboard":
    case "dismiss":
      keyboard.output.effects.push({ type: command.type });
  }
};
