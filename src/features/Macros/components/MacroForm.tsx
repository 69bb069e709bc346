import { type ReactElement, useMemo, useRef, useState } from "react";
import { useStore } from "zustand";

import type { AppButtonProps } from "@/common/components/AppButton";
import { Card } from "@/common/components/Card";
import { Screen } from "@/common/components/Screen";
import { SwitchRow } from "@/common/components/SwitchRow";
import { SyncNotice } from "@/common/components/SyncNotice";
import { TextField, type TextFieldHandle } from "@/common/components/TextField";
import { useUnsavedChangesGuard } from "@/common/hooks/useUnsavedChangesGuard";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { LIMITS } from "@/records/limits";
import { MACRO_FIELDS } from "@/records/macroRules";
import type { Macro } from "@/records/macros";

import { useDeleteMacro } from "../hooks/useDeleteMacro";
import { setCursorMark } from "../services/cursorMark";
import { createDraftStore } from "../services/draftStore";
import {
  MACRO_LIMIT_MESSAGE,
  saveMacro,
  trimTrigger,
} from "../services/macroRecords";
import { ExpansionPreview } from "./ExpansionPreview";

/** One native call. The field's `maxUnits` bounds the length of `text`. */
const useGraphemeCount = (text: string): number => {
  const { graphemes } = useServices();
  return useMemo(() => graphemes.split(text).length, [graphemes, text]);
};

type MacroFormProps = {
  /** Undefined for a new macro. */
  macro?: Macro;
};

export const MacroForm = ({ macro }: MacroFormProps): ReactElement => {
  const { graphemes, store } = useServices();
  const { showSaveFailure, showSnackbar } = useOverlays();
  const [draftStore] = useState(() => createDraftStore(macro));
  const { draft, errors, hasChanges, setText, setEnabled, setErrors } =
    useStore(draftStore);
  const triggerCount = useGraphemeCount(trimTrigger(draft.trigger));
  const expansionCount = useGraphemeCount(draft.expansion);
  const closeEditor = useUnsavedChangesGuard(hasChanges);
  const deleteMacro = useDeleteMacro();
  const triggerRef = useRef<TextFieldHandle>(null);
  const expansionRef = useRef<TextFieldHandle>(null);
  const cursorIndexRef = useRef(Infinity);

  const handleSave = (): void => {
    const result = saveMacro(store, graphemes, draft, macro?.id);
    switch (result.status) {
      case "saved":
        return closeEditor();
      case "full":
        return showSnackbar(MACRO_LIMIT_MESSAGE);
      case "failed":
        return showSaveFailure();
      case "invalid":
        setErrors(result.errors);
        // Focus scrolls the error into view on a small screen.
        (result.errors.trigger ? triggerRef : expansionRef).current?.focus();
    }
  };

  const handleDelete = (): void => {
    if (macro && deleteMacro(macro.id)) closeEditor();
  };

  const saveAction: AppButtonProps = { label: "Save", onPress: handleSave };
  const deleteAction: AppButtonProps = {
    label: "Delete",
    mode: "outlined",
    isDestructive: true,
    onPress: handleDelete,
  };

  return (
    <Screen actions={macro ? [deleteAction, saveAction] : [saveAction]}>
      <SyncNotice />
      <TextField
        ref={triggerRef}
        label="Trigger"
        hint="Expands on space or punctuation."
        value={draft.trigger}
        maxUnits={MACRO_FIELDS.trigger.maxUnits}
        limitMessage={MACRO_FIELDS.trigger.lengthError}
        error={errors.trigger}
        counter={{ count: triggerCount, limit: LIMITS.triggerLength }}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(text) => setText("trigger", text)}
        onSubmitEditing={() => expansionRef.current?.focus()}
      />
      <TextField
        ref={expansionRef}
        multiline
        label="Expansion"
        value={draft.expansion}
        maxUnits={MACRO_FIELDS.expansion.maxUnits}
        limitMessage={MACRO_FIELDS.expansion.lengthError}
        error={errors.expansion}
        counter={{ count: expansionCount, limit: LIMITS.expansionLength }}
        onChangeText={(text) => setText("expansion", text)}
        onSelectionChange={({ nativeEvent }) => {
          cursorIndexRef.current = nativeEvent.selection.end;
        }}
      />
      <ExpansionPreview
        expansion={draft.expansion}
        onSetCursorMark={() =>
          setText(
            "expansion",
            setCursorMark(draft.expansion, cursorIndexRef.current),
          )
        }
      />
      <Card hasPadding={false}>
        <SwitchRow
          label="Enabled"
          value={draft.enabled}
          onValueChange={setEnabled}
        />
      </Card>
    </Screen>
  );
};
