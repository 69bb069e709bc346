import type { ReactElement } from "react";

import { useReloadRecords } from "@/context/RecordsContext";
import type { RecordStatus } from "@/schema/records";

import { Notice } from "./Notice";

type RecordNoticeProps = {
  status: RecordStatus;
  /** A plural noun for the record's content, such as "macros". */
  subject: string;
};

/** Explains an unreadable, newer or corrupt record; otherwise renders nothing. */
export const RecordNotice = ({
  status,
  subject,
}: RecordNoticeProps): ReactElement | null => {
  const reloadRecords = useReloadRecords();
  switch (status) {
    case "unreadable":
      return (
        <Notice
          message={`Couldn't read your ${subject}. Nothing was changed.`}
          action={{ label: "Try again", onPress: reloadRecords }}
        />
      );
    case "newer":
      return (
        <Notice
          message={`Your ${subject} were saved by a newer version of Precision Keyboard. Update the app to see or change them.`}
        />
      );
    case "corrupt":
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
