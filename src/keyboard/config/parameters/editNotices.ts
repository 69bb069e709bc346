/** Each fits on one line of a 320 pt keyboard. */
export const EDIT_NOTICES = {
  truncatedSelection: "iOS cuts long selections. Select one sentence.",
  unreadableSelection: "This app didn't share the selection.",
  unrecordedStep: "Can't undo: part of that selection was hidden.",
  oversizedStep: "That change is too long to reverse on iOS.",
  unreadableLine: "This app didn't share the line.",
  clipTooLong: "Copied, but too long to keep in your clips.",
};
