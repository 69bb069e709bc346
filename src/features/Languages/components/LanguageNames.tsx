import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/common/components/AppText";
import type { CatalogLanguage } from "@/keyboard/config/languages/catalog";

import { useLanguagesStyles } from "../styles/useLanguagesStyles";

type LanguageNamesProps = {
  language: CatalogLanguage;
  arrangementName?: string;
  /** Follows the names. */
  children?: ReactNode;
};

export const LanguageNames = ({
  language: { nativeName, englishName },
  arrangementName,
  children,
}: LanguageNamesProps): ReactElement => {
  const styles = useLanguagesStyles();
  const details = new Set([englishName, arrangementName ?? englishName]);
  if (details.size > 1) details.delete(nativeName);
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <AppText variant="heading" style={styles.nativeName}>
          {nativeName}
        </AppText>
        <AppText variant="secondary">{[...details].join(" · ")}</AppText>
      </View>
      {children}
    </View>
  );
};
