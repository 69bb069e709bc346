import { type ReactElement, use } from "react";

import type { Host } from "@/schema/events";
import { KeyboardView } from "@/keyboard/view/KeyboardView";
import type { TextTarget } from "@/keyboard/view/textTarget";

import { playClickSound } from "../phone/clickSound";
import { useAppearance, useSystemSettings } from "../phone/phoneState";
import { services, systemKeyboardDependencies } from "../phone/services";
import { ScreenSizeContext } from "./PhoneFrame";

interface SystemKeyboardProps extends Pick<Host, "fieldKind" | "returnAction"> {
  target: TextTarget;
  onDismiss: () => void;
  testID: string;
}

/** The keyboard as the simulated system presents it for a focused field. */
export const SystemKeyboard = ({
  target,
  fieldKind,
  returnAction,
  onDismiss,
  testID,
}: SystemKeyboardProps): ReactElement => {
  const { hasFullAccess, platform } = useSystemSettings();
  const appearance = useAppearance();
  const screen = use(ScreenSizeContext);
  const isAndroid = platform === "android";
  return (
    <div className="system-keyboard">
      <KeyboardView
        dependencies={systemKeyboardDependencies}
        host={{
          screenHeight: screen.height,
          isLandscape: screen.width > screen.height,
          appearance,
          fieldKind,
          returnAction,
          hasFullAccess,
          isLocked: false,
          allowsLearning: true,
          globe: isAndroid ? "toolsPanel" : "none",
          gatesSharedStore: !isAndroid,
          acceptsKeyEvents: isAndroid,
          truncatesSelection: false,
          allowsOverflow: true,
          maxUndoUnits: null,
        }}
        target={target}
        clipboard={services.clipboard}
        haptics={services.haptics}
        onClick={playClickSound}
        onDismiss={onDismiss}
        onNextKeyboard={onDismiss}
        testID={testID}
      />
    </div>
  );
};
