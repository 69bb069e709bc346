import { createHostTraits } from "@test/replay/hosts";
import { type ReactElement, use, useMemo } from "react";

import type { Host } from "@/schema/events";
import { KeyboardView } from "@/keyboard/view/KeyboardView";

import { DomTextTarget, getEditorOptions } from "../fields/domTextTarget";
import type { FieldElement } from "../fields/fieldElement";
import { playClickSound } from "../phone/clickSound";
import { useAppearance, useSystemSettings } from "../phone/phoneState";
import { services, systemKeyboardDependencies } from "../phone/services";
import { ScreenSizeContext } from "./PhoneFrame";

interface SystemKeyboardProps extends Pick<Host, "fieldKind" | "returnAction"> {
  field: FieldElement;
  /** The keyboard appears anew whenever this changes. */
  openCount?: number;
  allowsRewrites?: boolean;
  onDismiss: () => void;
  testID: string;
}

/** The keyboard as the simulated system presents it for a focused field. */
export const SystemKeyboard = ({
  field,
  openCount = 0,
  allowsRewrites = true,
  fieldKind,
  returnAction,
  onDismiss,
  testID,
}: SystemKeyboardProps): ReactElement => {
  const { hasFullAccess, platform, systemLanguages } = useSystemSettings();
  const appearance = useAppearance();
  const screen = use(ScreenSizeContext);
  const target = useMemo(
    () => new DomTextTarget(field, platform, { fieldKind, returnAction }),
    [field, platform, fieldKind, returnAction],
  );
  return (
    <div className="system-keyboard">
      <KeyboardView
        openCount={openCount}
        dependencies={systemKeyboardDependencies}
        host={createHostTraits(platform, getEditorOptions(field), {
          width: screen.width,
          screenHeight: screen.height,
          isLandscape: screen.width > screen.height,
          appearance,
          fieldKind,
          returnAction,
          hasFullAccess,
          allowsRewrites,
          systemLanguages,
        })}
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
