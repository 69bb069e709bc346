import { useMemo } from "react";

import { useRecord } from "@/context/RecordsContext";
import { useServices } from "@/context/ServicesContext";
import type { Macro } from "@/schema/records";

import {
  type MacroDraft,
  trimTrigger,
  upsertMacro,
} from "../services/macroRecords";
import { describeTriggerConflicts } from "../services/triggerConflicts";
import { useFirstLanguage } from "./useFirstLanguage";

/** Describes how the draft's trigger would conflict with the stored macros. */
export const useTriggerWarning = (
  { trigger, enabled, immediate, propagateCase }: MacroDraft,
  macroId = "",
): string | null => {
  const { graphemes } = useServices();
  const language = useFirstLanguage();
  const { items } = useRecord("macros");
  return useMemo(() => {
    const edited: Macro = {
      id: macroId,
      trigger: trimTrigger(trigger),
      enabled,
      immediate,
      propagateCase,
      // These have no part in matching.
      expansion: "",
      variables: false,
      template: "",
      checksum: 0,
      createdAt: "",
      updatedAt: "",
    };
    if (edited.trigger === "") return null;
    return describeTriggerConflicts(
      language,
      graphemes,
      upsertMacro(items, edited),
      edited,
    );
  }, [
    enabled,
    graphemes,
    immediate,
    items,
    language,
    macroId,
    propagateCase,
    trigger,
  ]);
};
