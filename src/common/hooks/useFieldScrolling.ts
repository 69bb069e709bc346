import {
  createContext,
  type RefObject,
  useCallback,
  useRef,
  useState,
} from "react";
import type { ScrollView, ScrollViewProps, View } from "react-native";

import { SPACING } from "../styles/theme";

/** Receives the view around the focused field and its messages, or null. */
type FocusedFieldSetter = (field: View | null) => void;

export const FocusedFieldContext = createContext<FocusedFieldSetter | null>(
  null,
);

/** The height in which the focused field and its messages have to fit. */
export const VisibleHeightContext = createContext(Infinity);

interface FieldScrolling {
  visibleHeight: number;
  contentRef: RefObject<View | null>;
  scrollViewRef: RefObject<ScrollView | null>;
  scrollViewProps: ScrollViewProps;
  setFocusedField: FocusedFieldSetter;
}

/** Keeps the focused field in view as the system keyboard shrinks the screen. */
export const useFieldScrolling = (): FieldScrolling => {
  const contentRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldRef = useRef<View>(null);
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const visibleRangeRef = useRef({ offset: 0, height: 0 });

  const scrollToField = useCallback(() => {
    if (contentRef.current === null) return;
    fieldRef.current?.measureLayout(
      contentRef.current,
      (_x, top, _width, fieldHeight) => {
        const { offset, height } = visibleRangeRef.current;
        const minOffset = top + fieldHeight + SPACING - height;
        // A field taller than the visible range shows its top.
        const y = Math.min(top, Math.max(0, offset, minOffset));
        if (y !== offset)
          scrollViewRef.current?.scrollTo({ y, animated: false });
      },
    );
  }, []);

  const setFocusedField = useCallback(
    (field: View | null) => {
      fieldRef.current = field;
      scrollToField();
    },
    [scrollToField],
  );

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      visibleRangeRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      visibleRangeRef.current.height = nativeEvent.layout.height;
      setVisibleHeight(nativeEvent.layout.height);
      scrollToField();
    },
    onContentSizeChange: scrollToField,
  };
  return {
    visibleHeight,
    contentRef,
    scrollViewRef,
    scrollViewProps,
    setFocusedField,
  };
};
