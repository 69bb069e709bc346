interface Diagnostic {
  path: string;
  position: string;
  /** kotlinc's name for the kind of error. */
  kind: string;
  message: string;
  /** The lines that follow the message: its candidates, and the source line. */
  details: string;
}

const PLATFORM_IMPORT = /^import (?:androidx?|org\.json)\.(?:\w+\.)*(\w+)$/m;

/** The members of Android's classes that the sources use or override. */
const PLATFORM_MEMBERS = new Set(
  `INVALID_ID MeasureSpec
  actionId actionIndex actionLabel actionMasked addAction
  announceForAccessibility applicationContext assets attributes beginBatchEdit
  commit commitText contentDescription contentTopInsets currentInputConnection
  decorView deleteSurroundingText dispatchHoverEvent drawRoundRect drawText
  edit enabledInputMethodList endBatchEdit eventTime filesDir fitInsetsTypes
  flags getHistoricalEventTime getHistoricalX getHistoricalY getInsets
  getLocationInWindow getPointerId getSelectedText getSharedPreferences
  getString getSurroundingText getSystemService getTextAfterCursor
  getTextBeforeCursor getVirtualViewAt getVisibleVirtualViews getX getY
  hasWindowFocus height historySize imeOptions initialSelEnd initialSelStart
  inputType insetsController invalidate invalidateRoot isChangingConfigurations
  isEnabled isKeyguardLocked isNavigationBarContrastEnforced isSelected isShown
  isTextEntryKey keyCode keys layoutInDisplayCutoutMode length looper metaState
  navigationBarColor onApplyWindowInsets onComputeInsets onCreate
  onCreateInputView onDestroy onDraw onEvaluateFullscreenMode
  onEvaluateInputViewShown onFinishInputView onLayout onMeasure
  onPerformActionForVirtualView onPopulateNodeForVirtualView onStartInput
  onStartInputView onTouchEvent onUpdateSelection opt packageName
  performEditorAction playSoundEffect pointerCount primaryClip
  primaryClipDescription quit requestApplyInsets requestHideSelf requestLayout
  resolveSize resources ringerMode rootView sendKeyEvent setBoundsInParent
  setDecorFitsSystemWindows setLayerType setMeasuredDimension setPrimaryClip
  setSelection shouldOfferSwitchingToNextInputMethod showInputMethodPicker
  start startActivity switchToNextInputMethod systemGestureExclusionRects
  touchableInsets touchableRegion visibleTopInsets width window`.split(/\s+/),
);

const MISSING_NAME_KINDS = ["NOTHING_TO_OVERRIDE", "UNRESOLVED_REFERENCE"];

const INFERENCE_KINDS = [
  "CANNOT_INFER_PARAMETER_TYPE",
  "NEW_INFERENCE_NO_INFORMATION_FOR_PARAMETER",
];

/** Explained only if they mention a missing type. */
const RESOLUTION_KINDS = [
  "DELEGATE_SPECIAL_FUNCTION_NONE_APPLICABLE",
  "OVERLOAD_RESOLUTION_AMBIGUITY",
];

/** On a receiver of a missing type, kotlinc chooses a standard extension of the same name. */
const MISRESOLVED_CALL_PATTERNS = [
  /'BigInteger'/,
  /^Function invocation 'all\(/,
  /^No value passed for parameter 'block'/,
  /^Unresolved reference 'it'/,
];

const parseErrors = (output: string): Diagnostic[] =>
  output.split(/^(?=\S+:\d+:\d+: error: )/m).flatMap((text) => {
    const match = /^(\S+):(\d+:\d+): error: (?:\[(\w+)\] )?(.*)([^]*)/.exec(
      text,
    );
    if (match === null) return [];
    const [, path, position, kind = "", message, details] = match;
    return { path, position, kind, message, details };
  });

/** Returns the imported name, if `error` is about an import from the platform. */
const getPlatformImport = ({
  kind,
  details,
}: Diagnostic): string | undefined =>
  kind === "UNRESOLVED_IMPORT" ? PLATFORM_IMPORT.exec(details)?.[1] : undefined;

const isExplained = (error: Diagnostic, errors: Diagnostic[]): boolean => {
  const { path, kind, message, details } = error;
  if (MISRESOLVED_CALL_PATTERNS.some((pattern) => pattern.test(message)))
    return true;
  if (RESOLUTION_KINDS.includes(kind))
    return /ERROR (CLASS|TYPE REF)/.test(message + details);
  if (MISSING_NAME_KINDS.includes(kind)) {
    const name = /'(\w+)'/.exec(message)?.[1] ?? "";
    return (
      PLATFORM_MEMBERS.has(name) ||
      errors.some(
        (other) => other.path === path && getPlatformImport(other) === name,
      )
    );
  }
  return (
    INFERENCE_KINDS.includes(kind) || getPlatformImport(error) !== undefined
  );
};

/**
 * Returns the errors under native/ in kotlinc's `output` that no missing platform
 * name explains. Throws if there is no error at all, since kotlinc then checked nothing.
 */
export const listUnexplainedErrors = (output: string): string[] => {
  const errors = parseErrors(output).filter(({ path }) =>
    path.startsWith("native/"),
  );
  if (errors.length === 0) {
    throw new Error(`kotlinc reported no missing name:\n${output}`);
  }
  return errors
    .filter((error) => !isExplained(error, errors))
    .map(({ path, position, message }) => `${path}:${position}: ${message}`);
};
