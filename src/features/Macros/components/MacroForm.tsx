import { type ReactElement, useRef, useState } from "react";
import { useStore } from "zustand";
import { shallow } from "zustand/shallow";

import type { AppButtonProps } from "@/common/components/AppButton";
import { Card } from "@/common/components/Card";
import { Notice } from "@/common/components/Notice";
import { Screen } from "@/common/components/Screen";
import { SwitchRow } from "@/common/components/SwitchRow";
import { SyncNotice } from "@/common/components/SyncNotice";
import type { TextFieldHandle } from "@/common/components/TextField";
import { useAnnouncement } from "@/common/hooks/useAnnouncement";
import { useUnsavedChangesGuard } from "@/common/hooks/useUnsavedChangesGuard";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { MACRO_OPTIONS } from "@/records/macroRules";
import type { Macro } from "@/schema/records";

import { useTriggerWarning } from "../hooks/useTriggerWarning";
import { createDraftStore } from "../services/draftStore";
import {
  deleteMacro,
  MACRO_LIMIT_MESSAGE,
  restoreMacro,
  saveMacro,
} from "../services/macroRecords";
import { DraftField } from "./DraftField";
import { ExpansionField } from "./ExpansionField";
import { ExpansionPreview } from "./ExpansionPreview";
import { OptionSwitch } from "./OptionSwitch";
import { TemplateHelp } from "./TemplateHelp";

type MacroFormProps = {
  /** Undefined for a new macro. */
  macro?: Macro;
};

export const MacroForm = ({ macro }: MacroFormProps): ReactElement => {
  const { graphemes, store } = useServices();
  const { offerUndo, showSaveFailure, showSnackbar } = useOverlays();
  const [draftStore] = useState(() => createDraftStore(macro));
  const { draft, errors, setText, setFlag, setErrors } = useStore(draftStore);
  const hasChanges = !shallow(draft, draftStore.getInitialState().draft);
  const warning = useTriggerWarning(draft, macro?.id);
  useAnnouncement(warning);
  const closeEditor = useUnsavedChangesGuard(hasChanges);
  const triggerRef = useRef<TextFieldHandle>(null);
  const expansionRef = useRef<TextFieldHandle>(null);

  const handleSave = (): void => {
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

  const handleDelete = (): void => {
    if (macro === undefined) return;
    const deleted = deleteMacro(store, macro.id);
    if (typeof deleted === "string") return showSaveFailure(deleted);
    offerUndo("Macro deleted.", () => restoreMacro(store, deleted));
    closeEditor();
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
      <SyncNotice subject="macros" />
      <DraftField
        ref={triggerRef}
        field="trigger"
        value={draft.trigger}
        error={errors.trigger}
        onChangeText={(text) => setText("trigger", text)}
        hint={
          draft.immediate
            ? "Expands on its last character."
            : "Expands on space or punctuation."
        }
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => expansionRef.current?.focus()}
      />
      {warning !== null && <Notice message={warning} />}
      <ExpansionField
        ref={expansionRef}
        draft={draft}
        error={errors.expansion}
        onChangeText={(text) => setText("expansion", text)}
        onEnableVariables={() => setFlag("variables", true)}
      />
      <ExpansionPreview draft={draft} />
      <Card hasPadding={false}>
        {MACRO_OPTIONS.map((option) => (
          <OptionSwitch
            key={option}
            option={option}
            draft={draft}
            macroId={macro?.id}
            warning={warning}
            onValueChange={(value) => setFlag(option, value)}
          />
        ))}
        <SwitchRow
          label="Enabled"
          value={draft.enabled}
          onValueChange={(value) => setFlag("enabled", value)}
        />
      </Card>
      {draft.variables && <TemplateHelp />}
    </Screen>
  );
};
