import { type ReactElement, useState } from "react";

import { AppButton } from "@/common/components/AppButton";
import { Screen } from "@/common/components/Screen";
import { SyncNotice } from "@/common/components/SyncNotice";
import { TextField } from "@/common/components/TextField";
import { useUnsavedChangesGuard } from "@/common/hooks/useUnsavedChangesGuard";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { LIMITS } from "@/records/limits";

import { createDraft, parseDraft } from "../services/remapDraft";
import {
  deleteRemap,
  type KeyAddress,
  type KeyOutputs,
  saveRemap,
} from "../services/remapRecords";
import { KeySummary } from "./KeySummary";

type RemapFormProps = {
  address: KeyAddress;
  savedOutputs: KeyOutputs;
};

export const RemapForm = ({
  address,
  savedOutputs,
}: RemapFormProps): ReactElement => {
  const services = useServices();
  const { showSaveFailure } = useOverlays();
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

  const handleWriteResult = (isSaved: boolean): void => {
    if (isSaved) closeEditor();
    else showSaveFailure();
  };

  const handleSave = (): void => {
    setIsSubmitted(true);
    if (outputs === null) return;
    handleWriteResult(saveRemap(services, { ...address, ...outputs }));
  };

  return (
    <Screen
      footer={
        <>
          <AppButton label="Save" onPress={handleSave} />
          <AppButton
            label="Reset to default"
            mode="outlined"
            onPress={() => handleWriteResult(deleteRemap(services, address))}
          />
        </>
      }
    >
      <SyncNotice />
      <KeySummary {...address} {...(outputs ?? savedOutputs)} />
      {/* The default keyboard type offers emoji and other scripts on iOS. */}
      <TextField
        label="Primary output"
        hint="The one character that a tap types."
        // Clearing the field before retyping it is not an error yet.
        error={primary === "" && !isSubmitted ? null : errors.primary}
        keyboardType="default"
        selectTextOnFocus
        value={primary}
        onChangeText={setPrimary}
      />
      <TextField
        label="Long-press outputs"
        hint={`Up to ${LIMITS.longPressCount} characters, with or without spaces. A swipe down types the first.`}
        error={errors.longPress}
        keyboardType="default"
        value={longPress}
        onChangeText={setLongPress}
      />
    </Screen>
  );
};
