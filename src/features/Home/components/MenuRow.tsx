import { type NavigationProp, useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { Keyboard, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppIcon, type IconName } from "@/common/components/AppIcon";
import { AppText } from "@/common/components/AppText";
import {
  ROUTE_TITLES,
  type RouteName,
  type RouteParams,
} from "@/common/routes";
import { usePalette } from "@/context/ThemeContext";

import { useHomeStyles } from "../styles/useHomeStyles";

type MenuRowProps = {
  routeName: Exclude<RouteName, "MacroEditor" | "RemapEditor">;
  icon: IconName;
  summary: string;
};

export const MenuRow = memo(function MenuRow({
  routeName,
  icon,
  summary,
}: MenuRowProps): ReactElement {
  const styles = useHomeStyles();
  const palette = usePalette();
  const navigation = useNavigation<NavigationProp<RouteParams>>();
  const title = ROUTE_TITLES[routeName];

  const handlePress = (): void => {
    Keyboard.dismiss();
    navigation.navigate(routeName);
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
});
