import {
  type KeyboardEvent,
  type ReactElement,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
} from "react";

import type { FieldKind } from "@/schema/events";
import type { TextTarget } from "@/keyboard/view/textTarget";

import {
  createDomTextTarget,
  type FieldElement,
  readFieldText,
} from "../fields/domTextTarget";
import { FIELD_KINDS, NOTES_FIELDS } from "../fields/notesFields";
import { createTerminalTarget } from "../fields/terminalTarget";
import { selectField } from "../phone/actions";
import { usePageState, useSystemSettings } from "../phone/phoneState";
import { services } from "../phone/services";
import { ButtonGroup } from "./ButtonGroup";
import { PhoneFrame } from "./PhoneFrame";
import { SystemKeyboard } from "./SystemKeyboard";

const SECRET_KINDS: FieldKind[] = ["password", "pin"];

const FIELD_OPTIONS = FIELD_KINDS.map((value) => ({
  value,
  title: NOTES_FIELDS[value].title,
}));

/** Lets a tap set the cursor before the keyboard covers that part of the field. */
const RESTORE_DELAY_MS = 80;

const createTarget = (
  field: FieldElement | null,
  kind: FieldKind,
): TextTarget | null => {
  if (field === null) return null;
  return kind === "terminal"
    ? createTerminalTarget(field)
    : createDomTextTarget(field);
};

/** A host app with one field of each kind. */
export const NotesPhone = (): ReactElement => {
  const fieldKind = usePageState((state) => state.fieldKind);
  const launchCount = usePageState((state) => state.notesLaunchCount);
  const isEnabled = useSystemSettings((state) => state.isEnabled);
  const fieldRef = useRef<HTMLInputElement & HTMLTextAreaElement>(null);
  const [target, setTarget] = useState<TextTarget | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { hint, returnAction } = NOTES_FIELDS[fieldKind];

  // A new target makes the keyboard appear anew.
  const openKeyboard = useCallback(
    () => setTarget(createTarget(fieldRef.current, fieldKind)),
    [fieldKind],
  );

  // Not on click, which browsers drop for the first tap after a fast swipe.
  const restoreKeyboard = (): void => {
    const restored = createTarget(fieldRef.current, fieldKind);
    setTimeout(
      () => setTarget((current) => current ?? restored),
      RESTORE_DELAY_MS,
    );
  };

  useLayoutEffect(() => {
    fieldRef.current?.focus();
    // A background window gets no focus event.
    openKeyboard();
  }, [openKeyboard, launchCount]);

  const copySelection = (): void => {
    const selected =
      fieldRef.current && readFieldText(fieldRef.current).selected;
    if (!selected || SECRET_KINDS.includes(fieldKind)) return;
    void services.clipboard.setText(selected);
    services.keyboardSystem.notifyListeners();
  };

  const renderField = (kind: FieldKind): ReactElement => {
    const field = NOTES_FIELDS[kind];
    const Element = field.returnAction === "newline" ? "textarea" : "input";
    return (
      <Element
        key={kind}
        ref={kind === fieldKind ? fieldRef : undefined}
        hidden={kind !== fieldKind}
        className={`field field-${kind}`}
        aria-label={field.accessibleName}
        placeholder={field.placeholder}
        type={SECRET_KINDS.includes(kind) ? "password" : undefined}
        inputMode={isEnabled ? "none" : undefined}
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        onFocus={openKeyboard}
        onPointerUp={target === null ? restoreKeyboard : undefined}
        onCopy={copySelection}
        onCut={copySelection}
        onKeyDown={({ key }: KeyboardEvent) => setIsSubmitted(key === "Enter")}
        onInput={() => setIsSubmitted(false)}
        onBlur={() => setIsSubmitted(false)}
      />
    );
  };

  return (
    <PhoneFrame name="notes">
      <h2 className="notes-title">Notes</h2>
      <ButtonGroup
        className="field-kinds"
        label="Kind of field"
        options={FIELD_OPTIONS}
        value={fieldKind}
        onSelect={selectField}
      />
      <div className="notes-body">
        {FIELD_KINDS.map(renderField)}
        {hint !== "" && (
          <p className="field-hint" role="status">
            {isSubmitted
              ? `The field received its “${returnAction}” action.`
              : hint}
          </p>
        )}
      </div>
      {!isEnabled && (
        <p className="keyboard-off">
          Precision Keyboard is switched off. Switch it on under Phone controls.
        </p>
      )}
      {isEnabled && target !== null && (
        <div onPointerDown={() => fieldRef.current?.focus()}>
          <SystemKeyboard
            target={target}
            fieldKind={fieldKind}
            returnAction={returnAction}
            onDismiss={() => setTarget(null)}
            testID="notes-keyboard"
          />
        </div>
      )}
    </PhoneFrame>
  );
};
