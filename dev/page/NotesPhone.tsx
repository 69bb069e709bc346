import {
  type KeyboardEvent,
  type ReactElement,
  useLayoutEffect,
  useRef,
  useState,
} from "react";

import type { FieldKind } from "@/schema/events";

import { type FieldElement, readFieldText } from "../fields/fieldElement";
import { FIELD_KINDS, NOTES_FIELDS } from "../fields/notesFields";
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

/** A host app with one field of each kind. */
export const NotesPhone = (): ReactElement => {
  const fieldKind = usePageState((state) => state.fieldKind);
  const launchCount = usePageState((state) => state.notesLaunchCount);
  const storeWriteCount = usePageState((state) => state.storeWriteCount);
  const isEnabled = useSystemSettings((state) => state.isEnabled);
  const fieldRef = useRef<HTMLInputElement & HTMLTextAreaElement>(null);
  const keyboardRef = useRef<HTMLDivElement>(null);
  const isFieldPressedRef = useRef(false);
  const isRefocusingRef = useRef(false);
  /** Null while the keyboard is hidden. */
  const [keyboardField, setKeyboardField] = useState<FieldElement | null>(null);
  const [openCount, setOpenCount] = useState(0);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { hint, returnAction } = NOTES_FIELDS[fieldKind];

  useLayoutEffect(() => {
    fieldRef.current?.focus();
    // A background window gets no focus event.
    setKeyboardField(fieldRef.current);
    setOpenCount((count) => count + 1);
  }, [fieldKind, launchCount]);

  // A phone reopens the keyboard on the way back from the app. Here both are in
  // view, so it reopens as soon as the app saves, and not under the next tap.
  useLayoutEffect(() => {
    const isInUse = [fieldRef, keyboardRef].some(({ current }) =>
      current?.contains(document.activeElement),
    );
    if (!isInUse) setOpenCount((count) => count + 1);
  }, [storeWriteCount]);

  const handleFieldFocus = (): void => {
    if (isRefocusingRef.current) return;
    setKeyboardField(fieldRef.current);
    setOpenCount((count) => count + 1);
  };

  // Not on click, which browsers drop for the first tap after a fast swipe.
  const handleFieldRelease = (): void => {
    // The swipe that hides the keyboard can end over the field too.
    if (!isFieldPressedRef.current) return;
    isFieldPressedRef.current = false;
    setTimeout(() => setKeyboardField(fieldRef.current), RESTORE_DELAY_MS);
  };

  /** Takes the focus back from the page's controls without reopening. */
  const refocusField = (): void => {
    isRefocusingRef.current = true;
    fieldRef.current?.focus();
    isRefocusingRef.current = false;
  };

  const hideKeyboard = (): void => {
    isFieldPressedRef.current = false;
    setKeyboardField(null);
  };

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
        onFocus={handleFieldFocus}
        onPointerDown={() => {
          isFieldPressedRef.current = keyboardField === null;
        }}
        onPointerUp={handleFieldRelease}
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
      {isEnabled && keyboardField !== null && (
        <div ref={keyboardRef} onPointerDown={refocusField}>
          <SystemKeyboard
            field={keyboardField}
            openCount={openCount}
            fieldKind={fieldKind}
            returnAction={returnAction}
            onDismiss={hideKeyboard}
            testID="notes-keyboard"
          />
        </div>
      )}
    </PhoneFrame>
  );
};
