import type { ReactElement } from "react";

import type { RecordStatus } from "@/records/record";

import { Notice } from "./Notice";

type RecordNoticeProps = {
  status: RecordStatus;
  /** A plural noun for the record's content, such as "macros". */
  subject: string;
  onRetry: () => void;
};

/** Explains an unreadable, newer or damaged record; otherwise renders nothing. */
export const RecordNotice = ({
  status,
  subject,
  onRetry,
}: RecordNoticeProps): ReactElement | null => {
  switch (status) {
    case "unreadable":
      return (
        <Notice
          message={`Couldn't read your ${subject}. Nothing was changed.`}
          action={{ label: "Try again", onPress: onRetry }}
        />
      );
    case "newer":
      return (
        <Notice
          message={`Your ${subject} were saved by a newer version of Precision Keyboard. Update the app to see or change them.`}
        />
      );
    case "damaged":
      return (
        <Notice
          message={`Some of your ${subject} were damaged and can't be shown. Check them and add what is missing.`}
        />
      );
    case "valid":
    case "absent":
      return null;
  }
};
