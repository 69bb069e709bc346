import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";

import {
  type CalibrationState,
  createCalibrationStore,
} from "../services/calibrationStore";

/** Also saves the samples when the screen closes or the app is suspended. */
export const useCalibration = (languageTag: string): CalibrationState => {
  const { store } = useServices();
  const { showSaveFailure, showSnackbar } = useOverlays();
  const [calibrationStore] = useState(() =>
    createCalibrationStore(store, languageTag, {
      onSaveFailure: showSaveFailure,
      // This replaces any Retry that would bring deleted samples back.
      onReset: () => showSnackbar("Calibration reset."),
    }),
  );
  const state = useStore(calibrationStore);
  const { saveSamples } = state;

  useEffect(() => {
    const subscription = AppState.addEventListener("change", saveSamples);
    return () => {
      subscription.remove();
      saveSamples();
    };
  }, [saveSamples]);

  return state;
};
