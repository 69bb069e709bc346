import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { useReloadOnFocus } from "@/common/hooks/useReloadOnFocus";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";

import {
  type CalibrationState,
  createCalibrationStore,
} from "../services/calibrationStore";

/** Also saves the samples when the screen closes or the app is suspended. */
export const useCalibration = (): CalibrationState => {
  const { store } = useServices();
  const { showSaveFailure } = useOverlays();
  const navigation = useNavigation();
  const [calibrationStore] = useState(() =>
    createCalibrationStore(store, showSaveFailure),
  );
  const state = useStore(calibrationStore);
  const { reloadCalibration, saveSamples } = state;

  useReloadOnFocus(reloadCalibration);
  // `beforeRemove` precedes the focus event on which Home reads the count.
  useEffect(
    () => navigation.addListener("beforeRemove", saveSamples),
    [navigation, saveSamples],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener("change", saveSamples);
    return () => {
      subscription.remove();
      saveSamples();
    };
  }, [saveSamples]);

  return state;
};
