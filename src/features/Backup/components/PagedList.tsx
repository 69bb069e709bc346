import { type ReactElement, useState } from "react";

import { AppButton } from "@/common/components/AppButton";
import { formatNumber } from "@/common/format";

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 50;

type PagedListProps<Item> = {
  items: Item[];
  /** A plural noun that names the items for a screen reader. */
  subject: string;
  renderItem: (item: Item, index: number) => ReactElement;
};

/** Starts short, so that the cards below a long list stay within reach. */
export const PagedList = <Item,>({
  items,
  subject,
  renderItem,
}: PagedListProps<Item>): ReactElement => {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <AppButton
          mode="text"
          label={`Show more (${formatNumber(items.length - visibleCount)} left)`}
          accessibilityLabel={`Show more ${subject}`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
};
