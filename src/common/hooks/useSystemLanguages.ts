import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useRecordStores } from "@/context/RecordsContext";

/** The phone's language tags. The array keeps its identity across reloads. */
export const useSystemLanguages = (): string[] =>
  useStore(
    useRecordStores().systemLanguages,
    useShallow(({ tags }) => tags),
  );
