import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useState,
} from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useRequiredContext } from "./useRequiredContext";

interface Size {
  width: number;
  height: number;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

const ViewportContext = createContext<Size | null>(null);

export const ViewportProvider = ({
  children,
}: PropsWithChildren): ReactElement => {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setMeasuredSize(nativeEvent.layout)}
    >
      <ViewportContext value={measuredSize ?? windowSize}>
        {children}
      </ViewportContext>
    </View>
  );
};

/** The size of the app's root view. The system keyboard does not affect it. */
export const useViewport = (): Size =>
  useRequiredContext(ViewportContext, "ViewportProvider");
