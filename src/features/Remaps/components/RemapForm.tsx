import { type ReactElement, useRef, useState } from "react";

import { Screen } from "@/common/components/Screen";
import { SyncNotice } from "@/common/components/SyncNotice";
import { TextField, type TextFieldHandle } from "@/common/components/TextField";
import { useUnsavedChangesGuard } from "@/common/hooks/useUnsavedChangesGuard";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { LIMITS } from "@/schema/limits";
import type { KeyRemap } from "@/schema/records";

import { useDeleteRemap } from "../hooks/useDeleteRemap";
import { createDraft, parseDraft, REMAP_FIELDS } from "../services/remapDraft";
import { type KeyAddress, saveRemap } from "../services/remapRecords";
import { KeySummary } from "./KeySummary";

/** Well above any valid value, so that the user can shorten a paste. */
const MAX_FIELD_UNITS = 1_000;

type RemapFormProps = {
  address: KeyAddress;
  /** The language whose characters the summary shows. */
  languageId: string;
  /** Undefined while the key has its default outputs. */
  remap?: KeyRemap;
};

export const RemapForm = ({
  address,
  languageId,
  remap,
}: RemapFormProps): ReactElement => {
  const services = useServices();
  const { showSaveFailure } = useOverlays();
  const savedOutputs = remap ?? { primary: address.keyId, longPress: [] };
  const savedDraft = createDraft(savedOutputs);
  const [primary, setPrimary] = useState(savedDraft.primary);
  const [longPress, setLongPress] = useState(savedDraft.longPress);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const closeEditor = useUnsavedChangesGuard(
    primary !== savedDraft.primary || longPress !== savedDraft.longPress,
  );
  const { outputs, errors } = parseDraft(services.graphemes, {
    primary,
    longPress,
  });
  const deleteRemap = useDeleteRemap();
  const primaryRef = useRef<TextFieldHandle>(null);
  const longPressRef = useRef<TextFieldHandle>(null);

  const handleSave = (): void => {
    setIsSubmitted(true);
    if (outputs === null) {
      // Focus scrolls the error into view on a small screen.
      (errors.primary ? primaryRef : longPressRef).current?.focus();
      return;
    }
    const result = saveRemap(services, { ...address, ...outputs });
    if (result === "saved") closeEditor();
    else showSaveFailure(result);
  };

  const handleReset = (): void => {
    if (remap === undefined || deleteRemap(remap)) closeEditor();
  };

  return (
    <Screen
      actions={[
        { label: "Reset to default", mode: "outlined", onPress: handleReset },
        { label: "Save", onPress: handleSave },
      ]}
    >
      <SyncNotice subject="remaps" />
      <KeySummary
        languageId={languageId}
        {...address}
        {...(outputs ?? savedOutputs)}
      />
      <TextField
        ref={primaryRef}
        label="Primary output"
        hint="The one character that a tap types."
        // Clearing the field before retyping it is not an error yet.
        error={primary === "" && !isSubmitted ? null : errors.primary}
        maxUnits={MAX_FIELD_UNITS}
        limitMessage={REMAP_FIELDS.primary.countError}
        selectTextOnFocus
        value={primary}
        onChangeText={setPrimary}
      />
      <TextField
        ref={longPressRef}
        label="Long-press outputs"
        hint={`Up to ${LIMITS.longPressCount} characters, with or without spaces. A swipe down types the first.`}
        error={errors.longPress}
        maxUnits={MAX_FIELD_UNITS}
        limitMessage={REMAP_FIELDS.longPress.countError}
        value={longPress}
        onChangeText={setLongPress}
      />
    </Screen>
  );
};
