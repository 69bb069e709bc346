/** After an edit, `npm run privacy:generate` rewrites docs/privacy.md. */
export const PRIVACY_POLICY = {
  summary:
    "Precision Keyboard collects nothing. The app and the keyboard never go online, and have no accounts, analytics, ads or logs.",
  sections: [
    {
      heading: "What you type",
      paragraphs: [
        "What you type goes only to the app that you are typing in. To make editing and Undo work, the keyboard holds the text near the cursor and your recent edits in memory. It forgets them when it hides, and it learns no words.",
        "What you type into the keyboard's search is never stored, and the app that you are typing in gets only the result that you tap.",
      ],
    },
    {
      heading: "What is stored on your phone",
      paragraphs: [
        "Your settings, macros, remaps, recent emoji, calibration and clips. Calibration is measured on the Calibration screen and nowhere else.",
        "Nothing is recorded in password fields, or in Android fields that ask for no learning, such as incognito tabs. Password fields show no clips, macros or recent emoji. On a locked phone, Paste, clips and macros are off. Search follows the same rules.",
      ],
    },
    {
      heading: "Clipboard history",
      paragraphs: [
        "A clip is saved when you use the keyboard's Copy key, or save the clipboard on the Clipboard History screen. Paste saves nothing, because the clipboard may hold a password.",
        "For the same reason, “Keep what I copy in other apps” is off at first. When it is on, the app and the keyboard save your latest copy as they open, unless the app that you copied from marked it as sensitive. Some password managers don't set that mark. What is on the clipboard when the keyboard opens in a password field is not saved later either.",
        "You can have unpinned clips expire after an hour or a day, by your phone's clock. Nothing runs in the background, so an expired clip is erased the next time you open the app, look at your clips or close the keyboard while it has Full Access.",
      ],
    },
    {
      heading: "Full Access",
      paragraphs: [
        "Typing never needs Full Access. Copy, Paste, clips and haptics do. Turning it on or off deletes nothing.",
        "On iOS it is on the keyboard's page in Settings. Your settings, macros, remaps and calibration reach the keyboard only while it is on. Without it, the keyboard uses the defaults and what you choose in its Tools panel. iOS warns that a keyboard with Full Access could send what you type; this one has no code to do so.",
        "Android has no such permission, so there it is a switch in the Setup Guide, off at first. The Android app has no permission to use the internet.",
      ],
    },
    {
      heading: "What can leave your phone",
      paragraphs: [
        "A backup that you export holds your settings, macros, remaps and calibration. It is not encrypted, and it goes only where you send it.",
        "On iOS, your own device backups include the same data and your recent emoji. On Android, backup and device transfer are off for this app.",
        "Clips are in no backup. On iOS, what you copy here is kept out of Universal Clipboard.",
      ],
    },
    {
      heading: "Deleting your data",
      paragraphs: [
        "Delete macros, remaps, calibration and clips on their screens, or hold a clip on the keyboard. “Clear all” removes your clips even without Full Access. Uninstalling the app removes everything that it and the keyboard have stored.",
      ],
    },
  ],
};
