import { memo, type ReactElement, use, useEffect, useRef } from "react";

import { App } from "@/app/App";
import { readSettings } from "@/records/settings";
import type { ReturnAction } from "@/schema/keyboardConfig";

import type { FieldElement } from "../fields/fieldElement";
import { useFocusedField } from "../fields/useFocusedField";
import {
  useAppearance,
  usePageState,
  useSystemSettings,
} from "../phone/phoneState";
import { services } from "../phone/services";
import { PhoneFrame, ScreenSizeContext } from "./PhoneFrame";
import { ShareSheet } from "./ShareSheet";
import { SystemKeyboard } from "./SystemKeyboard";

const UnmemoizedApp = (): ReactElement => {
  const appearance = useAppearance();
  const screenSize = use(ScreenSizeContext);
  return (
    <App
      services={services}
      systemAppearance={appearance}
      viewportSize={screenSize}
    />
  );
};

const MemoizedApp = memo(UnmemoizedApp);

const getReturnAction = (field: FieldElement): ReturnAction => {
  if (field instanceof HTMLTextAreaElement) return "newline";
  const actions = ["go", "search", "send", "next", "previous"] as const;
  return actions.find((action) => action === field.enterKeyHint) ?? "done";
};

export const AppPhone = (): ReactElement => {
  const launchCount = usePageState((state) => state.appLaunchCount);
  const isEnabled = useSystemSettings((state) => state.isEnabled);
  // The selector runs again after each write, which changes the page state.
  const theme = usePageState(() => readSettings(services.store).settings.theme);
  const windowRef = useRef<HTMLDivElement>(null);
  const field = useFocusedField(windowRef);

  // Like a phone, keeps the focused field in view when the keyboard rises.
  useEffect(() => {
    if (field === null || windowRef.current === null) return;
    const observer = new ResizeObserver(() =>
      field.scrollIntoView({ block: "nearest" }),
    );
    observer.observe(windowRef.current);
    return () => observer.disconnect();
  }, [field]);

  return (
    <PhoneFrame name="app" theme={theme}>
      <div className="app-window" data-testid="app-window" ref={windowRef}>
        <MemoizedApp key={launchCount} />
      </div>
      {isEnabled && field !== null && (
        <SystemKeyboard
          field={field}
          fieldKind="text"
          returnAction={getReturnAction(field)}
          // The app forbids rewrites in all its single-line fields.
          allowsRewrites={field instanceof HTMLTextAreaElement}
          onDismiss={() => field.blur()}
          testID="app-keyboard"
        />
      )}
      <ShareSheet />
    </PhoneFrame>
  );
};
