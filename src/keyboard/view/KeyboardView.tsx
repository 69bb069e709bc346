import {
  type ReactElement,
  type ReactNode,
  useEffectEvent,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from "react";
import { View } from "react-native";

import type { Drawing } from "@/schema/drawing";
import type { Host } from "@/schema/events";
import type { EngineDependencies } from "@/keyboard/engine/environment";

import { KeyboardController, type KeyboardOutputs } from "./keyboardController";
import { KeyboardSurface } from "./KeyboardSurface";
import type { TextTarget } from "./textTarget";
import { type TouchDownListener, TouchTracker } from "./touchTracker";

interface KeyboardViewProps extends KeyboardOutputs {
  /** Read once, on mount. */
  dependencies: EngineDependencies;
  /** Its `width` applies until the view has been measured. */
  host: Host;
  target: TextTarget;
  /** A change reopens the keyboard on the same `target`. */
  openCount?: number;
  onTouchDown?: TouchDownListener;
  /** Painted over the keys, in keyboard coordinates. */
  renderOverlay?: (drawing: Drawing) => ReactNode;
  testID?: string;
}

/**
 * The live keyboard. It opens, and so reads its records, on mount and whenever
 * `target` changes. Its keys appear once its width has been measured.
 */
export const KeyboardView = ({
  dependencies,
  host,
  target,
  openCount,
  onTouchDown,
  renderOverlay,
  testID,
  ...outputs
}: KeyboardViewProps): ReactElement => {
  const [controller] = useState(
    () => new KeyboardController(dependencies, outputs),
  );
  const [tracker] = useState(() => new TouchTracker(controller));
  const drawing = useSyncExternalStore(
    controller.addDrawingListener,
    controller.getDrawing,
  );
  const [width, setWidth] = useState<number | null>(null);
  const sizedHost: Host = { ...host, width: width ?? host.width };

  useLayoutEffect(() => {
    controller.setOutputs(outputs);
    controller.setHost(sizedHost);
    tracker.setTouchDownListener(onTouchDown);
  });

  const getHost = useEffectEvent(() => sizedHost);
  useLayoutEffect(() => {
    controller.open(target, getHost());
    return () => controller.close();
  }, [controller, target, openCount]);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen measures 0.
        if (layout.width > 0) setWidth(layout.width);
      }}
      style={{ height: drawing?.height, backgroundColor: drawing?.background }}
      testID={testID}
    >
      {drawing !== null && width !== null && (
        <>
          <KeyboardSurface drawing={drawing} tracker={tracker} />
          {renderOverlay?.(drawing)}
        </>
      )}
    </View>
  );
};
