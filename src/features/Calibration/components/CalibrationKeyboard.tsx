import { type ReactElement, useState } from "react";

import { createIsolatedDependencies } from "@/common/keyboard/dependencies";
import { useKeyboardHost } from "@/common/keyboard/useKeyboardHost";
import { useStaticDrawing } from "@/common/keyboard/useStaticDrawing";
import { useServices } from "@/context/ServicesContext";
import { KeyboardView } from "@/keyboard/view/KeyboardView";
import { MemoryTextTarget } from "@/keyboard/view/textTarget";
import type { Settings } from "@/schema/settings";

import type { CalibrationState } from "../services/calibrationStore";
import { findKeyAt, isFunctionKey } from "../services/drawnKeys";
import { removeToolRows } from "../services/keyboardSettings";

/** A taller keyboard loses its tool rows, so that the sentence stays visible. */
const MAX_SCREEN_FRACTION = 0.5;

type CalibrationKeyboardProps = {
  settings: Settings;
  onTouch: CalibrationState["recordTouch"];
};

/** The user's keyboard without remaps or macros, so every letter is present. */
export const CalibrationKeyboard = ({
  settings,
  onTouch,
}: CalibrationKeyboardProps): ReactElement => {
  const { clipboard, graphemes, haptics } = useServices();
  const host = useKeyboardHost();
  const [target] = useState(() => new MemoryTextTarget(graphemes));
  const [openCount, setOpenCount] = useState(0);
  const isTooTall =
    useStaticDrawing(settings).height > host.screenHeight * MAX_SCREEN_FRACTION;
  const keyboardSettings = isTooTall ? removeToolRows(settings) : settings;

  return (
    <KeyboardView
      // The view reads its dependencies only on mount.
      key={JSON.stringify(keyboardSettings)}
      dependencies={createIsolatedDependencies(graphemes, keyboardSettings)}
      host={host}
      target={target}
      openCount={openCount}
      clipboard={clipboard}
      haptics={haptics}
      testID="calibration-keyboard"
      onTouchDown={(point, { keys }) => {
        onTouch(keys, point);
        // Reopening drops the touch before the function key can act.
        if (isFunctionKey(findKeyAt(keys, point))) setOpenCount(openCount + 1);
      }}
    />
  );
};
