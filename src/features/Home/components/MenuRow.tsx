import { CommonActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Keyboard, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppIcon, type IconName } from "@/common/components/AppIcon";
import { AppText } from "@/common/components/AppText";
import type { Records } from "@/context/recordStores";
import { usePalette } from "@/context/ThemeContext";

import type { Summary } from "../services/summaries";
import { useHomeStyles } from "../styles/useHomeStyles";

export interface MenuItem {
  name: keyof ReactNavigation.RootParamList;
  title: string;
  icon: IconName;
  getSummary: (records: Records) => Summary;
}

type MenuRowProps = { item: MenuItem; summary: string };

export const MenuRow = ({
  item: { name, title, icon },
  summary,
}: MenuRowProps): ReactElement => {
  const styles = useHomeStyles();
  const palette = usePalette();
  const navigation = useNavigation();

  const handlePress = (): void => {
    Keyboard.dismiss();
    navigation.dispatch(CommonActions.navigate(name));
  };

  return (
    <TouchableRipple
      role="button"
      aria-label={`${title}, ${summary}`}
      onPress={handlePress}
    >
      <View style={styles.menuRow}>
        <AppIcon name={icon} />
        <View style={styles.menuText}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="secondary">{summary}</AppText>
        </View>
        <AppIcon name="chevron-right" color={palette.secondaryText} />
      </View>
    </TouchableRipple>
  );
};
