import type { ReactElement } from "react";
import { Text, View } from "react-native";

import { AppButton } from "@/common/components/AppButton";
import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { MonospaceBox } from "@/common/components/MonospaceBox";
import { truncateStart, truncateText } from "@/common/textPreview";
import { CURSOR_MARK, splitAtCursorMark } from "@/records/macros";

import { useMacrosStyles } from "../styles/useMacrosStyles";

/** The amount of text shown on each side of the cursor. */
const CONTEXT_UNITS = 120;

type ExpansionPreviewProps = {
  expansion: string;
  onSetCursorMark: () => void;
};

export const ExpansionPreview = ({
  expansion,
  onSetCursorMark,
}: ExpansionPreviewProps): ReactElement => {
  const styles = useMacrosStyles();
  const { beforeCursor, afterCursor } = splitAtCursorMark(expansion);
  const before = truncateStart(beforeCursor, CONTEXT_UNITS);
  const after = truncateText(afterCursor, CONTEXT_UNITS);
  return (
    <Card>
      <View style={styles.previewHeader}>
        <AppText variant="heading">Preview</AppText>
        <AppButton
          mode="text"
          icon="cursor-text"
          label="Cursor mark"
          onPress={onSetCursorMark}
        />
      </View>
      <MonospaceBox
        text={
          <>
            {before}
            <Text style={styles.cursor}>|</Text>
            {after}
          </>
        }
      />
      <AppText variant="secondary">
        {expansion.includes(CURSOR_MARK)
          ? `The cursor lands at the first ${CURSOR_MARK}.`
          : `The cursor lands at the end, unless you add a cursor mark (${CURSOR_MARK}).`}
      </AppText>
    </Card>
  );
};
