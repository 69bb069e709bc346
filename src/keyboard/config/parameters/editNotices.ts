/** Each fits on one line of a 320 pt keyboard. */
export const EDIT_NOTICES = {
  truncatedSelection: "iOS cuts long selections. Use Select in Tools.",
  oversizedSelection: "Select at most 10,000 characters.",
  /** Stands for the selected part of a password. */
  hiddenSelection: "•••",
  unreadableSelection: "This app didn't share the selection.",
  unrecordedStep: "Can't undo: part of that selection was hidden.",
  oversizedStep: "That change is too long to reverse on iOS.",
  unreadableText: "This app didn't share its text.",
  tooManyLines: "Select at most 1,000 lines.",
  failedCollapse: "Tap the text to place the cursor first.",
  unmarkableSelection: "Markdown can't mark just that selection.",
  lineHasAttachment: "A line with an attachment can't be retyped.",
  rejectedEdit: "This field is full, or refused the change.",
  noLineBreak: "This field can't take a line break.",
  /** The start of the text follows in quotes. */
  recoveryOffer: "Undo again to restore",
  multilinePaste: "Each line will run. Tap again to paste.",
  pasteTooLarge: "Too long for the keyboard. Use the app's Paste.",
  nothingToCopy: "Select some text to copy.",
  nothingToCut: "Select some text to cut.",
  copied: "Copied.",
  clipStoreFull: "Copied, but not kept in clips: storage is full.",
  clipNotSaved: "Copied, but couldn't keep it in your clips.",
  clipTooLong: "Copied, but too long to keep in your clips.",
};
