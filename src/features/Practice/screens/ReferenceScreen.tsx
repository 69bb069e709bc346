import { Fragment, type ReactElement, useMemo } from "react";

import { Screen } from "@/common/components/Screen";
import { SectionHeading } from "@/common/components/SectionHeading";
import { useServices } from "@/context/ServicesContext";

import { ReferenceCard } from "../components/ReferenceCard";
import { buildKeyReference } from "../services/keyReference";

export const ReferenceScreen = (): ReactElement => {
  // An iOS keyboard cannot send key events.
  const hasTerminals = useServices().keyboardSystem.platform === "android";
  const sections = useMemo(
    () => buildKeyReference(hasTerminals),
    [hasTerminals],
  );
  return (
    <Screen>
      {sections.map(({ title, entries }) => (
        <Fragment key={title}>
          <SectionHeading title={title} />
          <ReferenceCard entries={entries} />
        </Fragment>
      ))}
    </Screen>
  );
};
