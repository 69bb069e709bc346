import { type ReactElement, type Ref, useMemo, useRef, useState } from "react";
import { useStore } from "zustand";

import type { TextFieldHandle } from "@/common/components/TextField";
import { findTemplateError } from "@/records/macroTemplate";

import type { DraftStore } from "../services/draftStore";
import { insertMarkup } from "../services/variables";
import { DraftField } from "./DraftField";
import { VariableChips } from "./VariableChips";

type ExpansionFieldProps = {
  ref: Ref<TextFieldHandle>;
  draftStore: DraftStore;
};

export const ExpansionField = ({
  ref,
  draftStore,
}: ExpansionFieldProps): ReactElement => {
  const expansion = useStore(draftStore, (state) => state.draft.expansion);
  const variables = useStore(draftStore, (state) => state.draft.variables);
  const saveError = useStore(draftStore, (state) => state.errors.expansion);
  const templateError = useMemo(
    () => findTemplateError({ expansion, variables }),
    [expansion, variables],
  );
  const cursorIndexRef = useRef(Infinity);
  // The selection is controlled only from an insertion to the field's next event.
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  const handleInsert = (markup: string): void => {
    const { draft, setText, setFlag } = draftStore.getState();
    const insertion = insertMarkup(draft, cursorIndexRef.current, markup);
    const { cursorIndex } = insertion;
    setText("expansion", insertion.expansion);
    setFlag("variables", insertion.variables);
    cursorIndexRef.current = cursorIndex;
    setSelection({ start: cursorIndex, end: cursorIndex });
  };

  return (
    <DraftField
      ref={ref}
      draftStore={draftStore}
      field="expansion"
      multiline
      error={saveError ?? templateError}
      toolbar={<VariableChips onInsert={handleInsert} />}
      selection={selection}
      onChange={() => setSelection(undefined)}
      onSelectionChange={({ nativeEvent }) => {
        cursorIndexRef.current = nativeEvent.selection.end;
        setSelection(undefined);
      }}
    />
  );
};
