import { type ReactElement, type RefObject, useRef, useState } from "react";

import type { TextFieldHandle } from "@/common/components/TextField";
import { findTemplateError } from "@/records/macroTemplate";

import type { MacroDraft } from "../services/macroRecords";
import { insertMarkup } from "../services/variables";
import { DraftField } from "./DraftField";
import { VariableChips } from "./VariableChips";

type ExpansionFieldProps = {
  ref: RefObject<TextFieldHandle | null>;
  draft: MacroDraft;
  /** The error of the last Save. A mistake in a template shows without one. */
  error: string | null;
  onChangeText: (text: string) => void;
  onEnableVariables: () => void;
};

export const ExpansionField = ({
  ref,
  draft,
  error,
  onChangeText,
  onEnableVariables,
}: ExpansionFieldProps): ReactElement => {
  const cursorIndexRef = useRef(Infinity);
  // The selection is controlled only from an insertion to the field's next event.
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  const handleInsert = (markup: string): void => {
    const { expansion, variables, cursorIndex } = insertMarkup(
      draft,
      cursorIndexRef.current,
      markup,
    );
    onChangeText(expansion);
    if (variables) onEnableVariables();
    cursorIndexRef.current = cursorIndex;
    setSelection({ start: cursorIndex, end: cursorIndex });
    ref.current?.focus();
  };

  return (
    <DraftField
      ref={ref}
      field="expansion"
      multiline
      value={draft.expansion}
      error={error ?? findTemplateError(draft)}
      toolbar={<VariableChips onInsert={handleInsert} />}
      selection={selection}
      onChangeText={(text) => {
        setSelection(undefined);
        onChangeText(text);
      }}
      onSelectionChange={({ nativeEvent }) => {
        cursorIndexRef.current = nativeEvent.selection.end;
        setSelection(undefined);
      }}
    />
  );
};
