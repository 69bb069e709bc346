import type { ReactElement } from "react";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { EmptyState } from "@/common/components/EmptyState";
import { Screen } from "@/common/components/Screen";

import { PRIVACY_POLICY } from "../services/privacyPolicy";

export const PrivacyScreen = (): ReactElement => (
  <Screen>
    <EmptyState icon="shield-lock-outline" message={PRIVACY_POLICY.summary} />
    {PRIVACY_POLICY.sections.map(({ heading, paragraphs }) => (
      <Card key={heading}>
        <AppText variant="heading" role="heading">
          {heading}
        </AppText>
        {paragraphs.map((paragraph) => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
      </Card>
    ))}
  </Screen>
);
