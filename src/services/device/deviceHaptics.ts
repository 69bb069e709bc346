import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from "expo-haptics";
import { Platform } from "react-native";

import type { Haptics } from "../haptics";

export const deviceHaptics: Haptics = {
  playImpact: () => {
    if (Platform.OS === "ios") {
      void impactAsync(ImpactFeedbackStyle.Light);
    } else {
      // impactAsync would need the VIBRATE permission.
      void performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap);
    }
  },
};
