import { type ReactElement, useRef, useState } from "react";
import { useStore } from "zustand";

import type { AppButtonProps } from "@/common/components/AppButton";
import { Card } from "@/common/components/Card";
import { Screen } from "@/common/components/Screen";
import { SwitchRow } from "@/common/components/SwitchRow";
import { SyncNotice } from "@/common/components/SyncNotice";
import type { TextFieldHandle } from "@/common/components/TextField";
import { useUnsavedChangesGuard } from "@/common/hooks/useUnsavedChangesGuard";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import type { Macro } from "@/schema/records";

import { setCursorMark } from "../services/cursorMark";
import { createDraftStore } from "../services/draftStore";
import {
  deleteMacro,
  MACRO_LIMIT_MESSAGE,
  restoreMacro,
  saveMacro,
} from "../services/macroRecords";
import { DraftField } from "./DraftField";
import { ExpansionPreview } from "./ExpansionPreview";

type MacroFormProps = {
  /** Undefined for a new macro. */
  macro?: Macro;
};

export const MacroForm = ({ macro }: MacroFormProps): ReactElement => {
  const { graphemes, store } = useServices();
  const { offerUndo, showSaveFailure, showSnackbar } = useOverlays();
  const [draftStore] = useState(() => createDraftStore(macro));
  const { setText, setEnabled, setErrors } = draftStore.getState();
  const isEnabled = useStore(draftStore, (state) => state.draft.enabled);
  const hasChanges = useStore(draftStore, (state) => state.hasChanges);
  const closeEditor = useUnsavedChangesGuard(hasChanges);
  const triggerRef = useRef<TextFieldHandle>(null);
  const expansionRef = useRef<TextFieldHandle>(null);
  const cursorIndexRef = useRef(Infinity);

  const handleSave = (): void => {
    const { draft } = draftStore.getState();
    const result = saveMacro(store, graphemes, draft, macro?.id);
    switch (result.status) {
      case "saved":
        return closeEditor();
      case "macroLimit":
        return showSnackbar(MACRO_LIMIT_MESSAGE);
      case "failed":
      case "full":
        return showSaveFailure(result.status);
      case "invalid":
        setErrors(result.errors);
        // Focus scrolls the error into view on a small screen.
        (result.errors.trigger ? triggerRef : expansionRef).current?.focus();
    }
  };

  const handleDelete = (macroId: string): void => {
    const deleted = deleteMacro(store, macroId);
    if (typeof deleted === "string") return showSaveFailure(deleted);
    offerUndo("Macro deleted.", () => restoreMacro(store, deleted));
    closeEditor();
  };

  const handleSetCursorMark = (): void => {
    const { expansion } = draftStore.getState().draft;
    setText("expansion", setCursorMark(expansion, cursorIndexRef.current));
  };

  const actions: AppButtonProps[] = [{ label: "Save", onPress: handleSave }];
  if (macro) {
    actions.unshift({
      label: "Delete",
      mode: "outlined",
      isDestructive: true,
      onPress: () => handleDelete(macro.id),
    });
  }

  return (
    <Screen actions={actions}>
      <SyncNotice subject="macros" />
      <DraftField
        ref={triggerRef}
        draftStore={draftStore}
        field="trigger"
        hint="Expands on space or punctuation."
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => expansionRef.current?.focus()}
      />
      <DraftField
        ref={expansionRef}
        draftStore={draftStore}
        field="expansion"
        multiline
        onSelectionChange={({ nativeEvent }) => {
          cursorIndexRef.current = nativeEvent.selection.end;
        }}
      />
      <ExpansionPreview
        draftStore={draftStore}
        onSetCursorMark={handleSetCursorMark}
      />
      <Card hasPadding={false}>
        <SwitchRow
          label="Enabled"
          value={isEnabled}
          onValueChange={setEnabled}
        />
      </Card>
    </Screen>
  );
};
