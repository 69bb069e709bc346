import type { ReactElement } from "react";

import { usePageState } from "../phone/phoneState";

/** Shows the text that the app hands to the system's share sheet. */
export const ShareSheet = (): ReactElement | null => {
  const sharedText = usePageState((state) => state.sharedText);
  if (sharedText === null) return null;
  return (
    <div className="share-sheet" role="dialog" aria-label="Share sheet">
      <h2>Share sheet</h2>
      <pre>{sharedText}</pre>
      <button
        className="action"
        onClick={() => usePageState.setState({ sharedText: null })}
      >
        Close
      </button>
    </div>
  );
};
