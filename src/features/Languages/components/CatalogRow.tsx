import type { ReactElement } from "react";
import { TouchableRipple } from "react-native-paper";

import { AppIcon } from "@/common/components/AppIcon";
import { useGuardedPress } from "@/context/DoubleTapGuard";
import { usePalette } from "@/context/ThemeContext";
import type { CatalogLanguage } from "@/keyboard/config/languages/catalog";

import { LanguageNames } from "./LanguageNames";

type CatalogRowProps = {
  language: CatalogLanguage;
  isAdded: boolean;
  onAdd: () => void;
};

export const CatalogRow = ({
  language,
  isAdded,
  onAdd,
}: CatalogRowProps): ReactElement => {
  const palette = usePalette();
  const handlePress = useGuardedPress(onAdd);
  const { englishName } = language;
  return (
    <TouchableRipple
      role="button"
      aria-label={isAdded ? `${englishName}, added` : `Add ${englishName}`}
      disabled={isAdded}
      onPress={handlePress}
    >
      <LanguageNames language={language}>
        <AppIcon
          name={isAdded ? "check-circle" : "plus"}
          color={isAdded ? palette.successText : palette.primary}
        />
      </LanguageNames>
    </TouchableRipple>
  );
};
