import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from "react";
import { useStore } from "zustand";

import type { Services } from "@/services/services";

import {
  createRecordStores,
  observeWrites,
  type RecordName,
  type Records,
  type RecordStores,
} from "./recordStores";
import { ServicesContext } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

const RecordsContext = createContext<RecordStores | null>(null);

type RecordsProviderProps = {
  /** Read once, on mount. */
  services: Services;
  children: ReactNode;
};

/** Provides one store per record, and services whose writes update them. */
export const RecordsProvider = ({
  services,
  children,
}: RecordsProviderProps): ReactElement => {
  const [recordStores] = useState(() => createRecordStores(services));
  const [observedServices] = useState(() => ({
    ...services,
    store: observeWrites(services.store, recordStores),
  }));
  return (
    <ServicesContext value={observedServices}>
      <RecordsContext value={recordStores}>{children}</RecordsContext>
    </ServicesContext>
  );
};

export const useRecordStores = (): RecordStores =>
  useRequiredContext(RecordsContext, "RecordsProvider");

export const useRecord = <Name extends RecordName>(name: Name): Records[Name] =>
  useStore(useRecordStores()[name]) as Records[Name];

/** Returns a stable function that picks up changes made outside the app. */
export const useReloadRecords = (): (() => void) => {
  const recordStores = useRecordStores();
  return useCallback(() => {
    for (const { reloadRecord } of Object.values(recordStores)) reloadRecord();
  }, [recordStores]);
};
