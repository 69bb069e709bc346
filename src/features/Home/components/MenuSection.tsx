import { CommonActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Keyboard } from "react-native";

import type { IconName } from "@/common/components/AppIcon";
import { Card } from "@/common/components/Card";
import { NavigationRow } from "@/common/components/NavigationRow";
import { SectionHeading } from "@/common/components/SectionHeading";
import { useKeyboardStatus } from "@/common/hooks/useKeyboardStatus";
import type { Records } from "@/context/recordStores";

import { formatSummary, type Summary } from "../services/summaries";

export const MENU_SECTIONS = [
  "Keyboard",
  "Make it yours",
  "Help and data",
] as const;

export interface MenuItem {
  name: keyof ReactNavigation.RootParamList;
  title: string;
  section: (typeof MENU_SECTIONS)[number];
  icon: IconName;
  getSummary: (records: Records) => Summary;
}

type MenuSectionProps = { title: string; items: MenuItem[]; records: Records };

export const MenuSection = ({
  title,
  items,
  records,
}: MenuSectionProps): ReactElement => {
  const navigation = useNavigation();
  const { isSyncBlocked } = useKeyboardStatus();

  const openScreen = (name: string): void => {
    Keyboard.dismiss();
    navigation.dispatch(CommonActions.navigate(name));
  };

  return (
    <>
      <SectionHeading title={title} />
      <Card hasPadding={false}>
        {items.map((item) => (
          <NavigationRow
            key={item.name}
            icon={item.icon}
            title={item.title}
            summary={formatSummary(item.getSummary(records), isSyncBlocked)}
            onPress={() => openScreen(item.name)}
          />
        ))}
      </Card>
    </>
  );
};
