import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { View, type ViewProps } from "react-native";

import { useOverlays } from "@/context/OverlayContext";

type BottomBarProps = Pick<ViewProps, "children" | "style">;

/** Controls at the bottom edge of a screen. The snackbar appears above them. */
export const BottomBar = (props: BottomBarProps): ReactElement => {
  const { setSnackbarOffset } = useOverlays();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      setSnackbarOffset(height);
      return () => setSnackbarOffset(0);
    }, [height, setSnackbarOffset]),
  );
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      {...props}
    />
  );
};
