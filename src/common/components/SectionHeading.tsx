import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";

// The heading is closer to the card below it than to the card above.
const styles = StyleSheet.create({
  heading: {
    fontWeight: "700",
    marginBottom: -4,
    paddingHorizontal: 4,
    paddingTop: 4,
  },
});

type SectionHeadingProps = { title: string };

export const SectionHeading = ({
  title,
}: SectionHeadingProps): ReactElement => (
  <AppText variant="secondary" role="heading" style={styles.heading}>
    {title}
  </AppText>
);
