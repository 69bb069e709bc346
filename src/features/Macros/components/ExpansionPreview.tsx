import { Fragment, type ReactElement } from "react";
import { Text } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { MonospaceBox } from "@/common/components/MonospaceBox";

import { useFirstLanguage } from "../hooks/useFirstLanguage";
import { useWallClock } from "../hooks/useWallClock";
import type { MacroDraft } from "../services/macroRecords";
import { renderPreviewSegments } from "../services/previewSegments";
import { useMacrosStyles } from "../styles/useMacrosStyles";

const VARIABLE_PATTERN = /\{\{\s*(?:date|time|clipboard)\b/;

const describeStops = (stopCount: number): string => {
  if (stopCount === 0) return "The cursor lands at the end.";
  return stopCount === 1
    ? "The cursor lands at the mark."
    : "The cursor lands at 1. The Next key visits the other marks.";
};

type ExpansionPreviewProps = { draft: MacroDraft };

export const ExpansionPreview = ({
  draft,
}: ExpansionPreviewProps): ReactElement => {
  const styles = useMacrosStyles();
  const language = useFirstLanguage();
  const clock = useWallClock();
  const { expansion, variables } = draft;
  const segments = renderPreviewSegments(draft, language, clock);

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
