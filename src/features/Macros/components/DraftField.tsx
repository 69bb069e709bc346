import { type ReactElement, useMemo } from "react";
import { useStore } from "zustand";

import { TextField, type TextFieldProps } from "@/common/components/TextField";
import { useServices } from "@/context/ServicesContext";
import { MACRO_FIELDS, type MacroField } from "@/records/macroRules";

import type { DraftStore } from "../services/draftStore";
import { trimTrigger } from "../services/macroRecords";

type DraftFieldProps = Partial<TextFieldProps> & {
  draftStore: DraftStore;
  field: MacroField;
};

/** Subscribes to its own text, so that a keystroke does not render the form. */
export const DraftField = ({
  draftStore,
  field,
  ...props
}: DraftFieldProps): ReactElement => {
  const { graphemes } = useServices();
  const { label, maxLength, maxUnits, lengthError } = MACRO_FIELDS[field];
  const text = useStore(draftStore, (state) => state.draft[field]);
  const error = useStore(draftStore, (state) => state.errors[field]);
  // One native call. `maxUnits` bounds the length of `text`.
  const count = useMemo(
    () =>
      graphemes.split(field === "trigger" ? trimTrigger(text) : text).length,
    [field, graphemes, text],
  );
  return (
    <TextField
      label={label}
      value={text}
      maxUnits={maxUnits}
      limitMessage={lengthError}
      error={error}
      counter={{ count, limit: maxLength }}
      onChangeText={(newText) => draftStore.getState().setText(field, newText)}
      {...props}
    />
  );
};
