import type { ReactElement } from "react";
import { FAB } from "react-native-paper";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useOverlayState } from "@/context/OverlayContext";

import { useMacrosStyles } from "../styles/useMacrosStyles";

/** The space that a list leaves below its content for the button. */
export const ADD_BUTTON_CLEARANCE = 76;

const SNACKBAR_CLEARANCE = 64;

type AddMacroButtonProps = { onPress: () => void };

/** A floating button that moves above the snackbar while one is visible. */
export const AddMacroButton = ({
  onPress,
}: AddMacroButtonProps): ReactElement => {
  const styles = useMacrosStyles();
  const { bottom } = useSafeAreaInsets();
  const isRaised = useOverlayState((state) => state.isSnackbarVisible);
  const raisedStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: withTiming(isRaised ? -SNACKBAR_CLEARANCE : 0, {
          duration: 200,
        }),
      },
    ],
  }));
  return (
    <Animated.View style={[styles.addButtonArea, { bottom }, raisedStyle]}>
      <FAB icon="plus" accessibilityLabel="Add macro" onPress={onPress} />
    </Animated.View>
  );
};
