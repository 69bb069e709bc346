import { useWindowDimensions } from "react-native";

const LINE_HEIGHT = 20;
/** The borders and padding of the card and of the trigger's box. */
const FRAME_HEIGHT = 42;

/** A known height lets the list scroll to rows that it has not rendered yet. */
export const useRowHeight = (): number =>
  FRAME_HEIGHT + Math.ceil(LINE_HEIGHT * useWindowDimensions().fontScale);
