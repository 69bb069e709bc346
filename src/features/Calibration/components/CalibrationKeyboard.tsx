import { type ReactElement, useState } from "react";

import { createIsolatedDependencies } from "@/common/keyboard/dependencies";
import { KeyboardDock } from "@/common/keyboard/KeyboardDock";
import { useKeyboardHost } from "@/common/keyboard/useKeyboardHost";
import { useStaticDrawing } from "@/common/keyboard/useStaticDrawing";
import { useServices } from "@/context/ServicesContext";
import { useSettings } from "@/context/SettingsContext";
import { KeyboardView } from "@/keyboard/view/KeyboardView";
import { MemoryTextTarget } from "@/keyboard/view/textTarget";

import type { CalibrationState } from "../services/calibrationStore";
import { removeToolRows } from "../services/keyboardSettings";

/** A taller keyboard loses its tool rows, so that the sentence stays visible. */
const MAX_SCREEN_FRACTION = 0.5;

type CalibrationKeyboardProps = {
  onTouch: CalibrationState["recordTouch"];
};

/** The user's keyboard without remaps or macros, so every letter is present. */
export const CalibrationKeyboard = ({
  onTouch,
}: CalibrationKeyboardProps): ReactElement => {
  const { clipboard, graphemes, haptics } = useServices();
  const { settings } = useSettings();
  const host = useKeyboardHost();
  const [target, setTarget] = useState(() => new MemoryTextTarget(graphemes));
  const isTooTall =
    useStaticDrawing(settings).height > host.screenHeight * MAX_SCREEN_FRACTION;
  const keyboardSettings = isTooTall ? removeToolRows(settings) : settings;

  return (
    <KeyboardDock>
      <KeyboardView
        // The view reads its dependencies only on mount.
        key={JSON.stringify(keyboardSettings)}
        dependencies={createIsolatedDependencies(graphemes, keyboardSettings)}
        host={host}
        target={target}
        clipboard={clipboard}
        haptics={haptics}
        testID="calibration-keyboard"
        onTouchDown={(point, drawing) => {
          // A new target reopens the keyboard before the function key can act.
          if (onTouch(point, drawing) === "functionKey") {
            setTarget(new MemoryTextTarget(graphemes));
          }
        }}
      />
    </KeyboardDock>
  );
};
