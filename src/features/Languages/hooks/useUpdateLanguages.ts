import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";

import { type IdsTransform, saveLanguages } from "../services/languageRecords";

/** On failure, tells the user and returns false. */
type LanguagesUpdater = (transformIds: IdsTransform) => boolean;

/** Returns a function that transforms and saves the enabled language ids. */
export const useUpdateLanguages = (): LanguagesUpdater => {
  const services = useServices();
  const { showSaveFailure, showSnackbar } = useOverlays();
  return (transformIds) => {
    const result = saveLanguages(services, transformIds);
    if (typeof result === "object") showSnackbar(result.message);
    else if (result !== "saved") showSaveFailure(result);
    return result === "saved";
  };
};
