import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { MonospaceBox } from "@/common/components/MonospaceBox";

import { CardTitle } from "../components/CardTitle";
import { ImportFlow } from "../components/ImportFlow";

export const ImportSnippetsScreen = (): ReactElement => {
  const navigation = useNavigation();
  const [isImported, setIsImported] = useState(false);

  // In an effect, because the preview blocks navigation until it has unmounted.
  useEffect(() => {
    if (isImported) navigation.goBack();
  }, [isImported, navigation]);

  return (
    <ImportFlow
      instruction="Send the result to this phone and paste it here."
      fieldLabel="Converted snippets"
      onImported={() => setIsImported(true)}
    >
      <Card>
        <CardTitle
          icon="laptop"
          title="Convert"
          description="From espanso, TextExpander, VS Code, Apple's Text Replacements, Gboard or a spreadsheet."
        />
        <AppText>
          On a computer, run this in the Precision Keyboard project, with the
          name of your file:
        </AppText>
        <MonospaceBox text="npm run -s convert -- FILE" />
      </Card>
    </ImportFlow>
  );
};
