import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useRecord } from "@/context/RecordsContext";
import { useServices } from "@/context/ServicesContext";
import { compileMacro } from "@/records/macroTemplate";
import type { Macro } from "@/schema/records";

import { type DraftStore, EMPTY_DRAFT } from "../services/draftStore";
import { trimTrigger, upsertMacro } from "../services/macroRecords";
import { describeTriggerConflicts } from "../services/triggerConflicts";
import { useFirstLanguage } from "./useFirstLanguage";

/** Describes how the draft's trigger would conflict with the stored macros. */
export const useTriggerWarning = (
  draftStore: DraftStore,
  macroId = "",
): string | null => {
  const { graphemes } = useServices();
  const language = useFirstLanguage();
  const { items } = useRecord("macros");
  const triggerFields = useStore(
    draftStore,
    useShallow(({ draft: { trigger, enabled, immediate, propagateCase } }) => ({
      trigger: trimTrigger(trigger),
      enabled,
      immediate,
      propagateCase,
    })),
  );
  return useMemo(() => {
    if (triggerFields.trigger === "") return null;
    const edited: Macro = compileMacro({
      ...EMPTY_DRAFT,
      ...triggerFields,
      id: macroId,
      createdAt: "",
      updatedAt: "",
    });
    return describeTriggerConflicts(
      language,
      graphemes,
      upsertMacro(items, edited),
      edited,
    );
  }, [graphemes, items, language, macroId, triggerFields]);
};
