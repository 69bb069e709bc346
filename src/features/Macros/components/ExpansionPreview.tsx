<<<<<<< HEAD
import { Fragment, type ReactElement } from "react";
import { Text } from "react-native";
import { useStore } from "zustand";
=======
import type { ReactElement } from "react";
import { Text, View } from "react-native";
>>>>>>> integration

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { MonospaceBox } from "@/common/components/MonospaceBox";

<<<<<<< HEAD
import { useFirstLanguage } from "../hooks/useFirstLanguage";
import { useWallClock } from "../hooks/useWallClock";
import type { DraftStore } from "../services/draftStore";
import { renderPreviewSegments } from "../services/previewSegments";
=======
>>>>>>> integration
import { useMacrosStyles } from "../styles/useMacrosStyles";

const VARIABLE_PATTERN = /\{\{\s*(?:date|time|clipboard)\b/;

<<<<<<< HEAD
const describeStops = (stopCount: number): string => {
  if (stopCount === 0) return "The cursor lands at the end.";
  return stopCount === 1
    ? "The cursor lands at the mark."
    : "The cursor lands at 1. The Next key visits the other marks.";
=======
type ExpansionPreviewProps = {
  expansion: string;
  onSetCursorMark: () => void;
>>>>>>> integration
};

type ExpansionPreviewProps = { draftStore: DraftStore };

export const ExpansionPreview = ({
<<<<<<< HEAD
  draftStore,
}: ExpansionPreviewProps): ReactElement => {
  const styles = useMacrosStyles();
  const language = useFirstLanguage();
  const clock = useWallClock();
  const expansion = useStore(draftStore, (state) => state.draft.expansion);
  const variables = useStore(draftStore, (state) => state.draft.variables);
  const segments = renderPreviewSegments(
    { expansion, variables },
    language,
    clock,
  );

  const renderResult = ([
    firstSegment,
    ...laterSegments
  ]: string[]): ReactElement => (
    <>
      {firstSegment}
      {laterSegments.length === 0 && <Text style={styles.cursor}>|</Text>}
      {laterSegments.map((segment, index) => (
        <Fragment key={index}>
          <Text style={styles.cursor}>
            {laterSegments.length === 1 ? "|" : index + 1}
          </Text>
          {segment}
        </Fragment>
      ))}
    </>
  );

=======
  expansion,
  onSetCursorMark,
}: ExpansionPreviewProps): ReactElement => {
  const styles = useMacrosStyles();
  const { beforeCursor, afterCursor } = splitAtCursorMark(expansion);
  const before = truncateStart(beforeCursor, CONTEXT_UNITS);
  const after = truncateText(afterCursor, CONTEXT_UNITS);
>>>>>>> integration
  return (
    <Card>
      <AppText variant="heading">Preview</AppText>
      {segments && <MonospaceBox text={renderResult(segments)} />}
      <AppText variant="secondary">
        {segments
          ? describeStops(segments.length - 1)
          : "Fix the expansion to see the result."}
        {!variables &&
          VARIABLE_PATTERN.test(expansion) &&
          " Variables is off, so the braces are typed as they are."}
      </AppText>
    </Card>
  );
};
