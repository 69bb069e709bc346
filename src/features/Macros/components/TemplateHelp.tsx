import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";

import { useMacrosStyles } from "../styles/useMacrosStyles";

const EXAMPLES = [
  {
    markup: "{{date:EEE d MMM yyyy}}",
    description:
      "A pattern follows the colon: d day, M month, y year, E weekday, w week. Repeat a letter for a longer form.",
  },
  {
    markup: "{{time:h:mm a}}",
    description:
      "H or h hour, m minute, s second, a AM or PM. Put words in single quotes.",
  },
  {
    markup: "{{date+2w}}",
    description: "Add or subtract y, M (months), w, d, h, m (minutes) or s.",
  },
  {
    markup: "{{'{{'}}",
    description: "Types {{ itself. Other braces need nothing special.",
  },
];

export const TemplateHelp = (): ReactElement => {
  const styles = useMacrosStyles();
  return (
    <Card>
      <AppText variant="heading">Writing variables</AppText>
      {EXAMPLES.map(({ markup, description }) => (
        <View key={markup}>
          <AppText style={styles.markup}>{markup}</AppText>
          <AppText variant="secondary">{description}</AppText>
        </View>
      ))}
    </Card>
  );
};
