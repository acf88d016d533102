import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { FEED_QUERY_OPTIONS, useListNewFeedInfiniteQuery } from "../api/feeds";
import FeedList from "../components/post/FeedList";
import CategoryPicker from "../components/ui/CategoryPicker";
import EmptyState from "../components/ui/EmptyState";
import Screen from "../components/ui/Screen";
import TabHeader from "../components/ui/TabHeader";
import { selectCurrentUser } from "../store/sessionSlice";
import { CATEGORY_ICONS, orderCategories } from "../theme/categories";

export default function CategoryScreen({ navigation }) {
  const { t } = useTranslation("post");
  const categories = orderCategories(useSelector(selectCurrentUser).interests);
  const [category, setCategory] = useState(categories[0]);
  const query = useListNewFeedInfiniteQuery({ category }, FEED_QUERY_OPTIONS);

  return (
    <Screen header={<TabHeader title={t("common:navigation.Category")} />}>
      <FeedList
        listKey={category}
        query={query}
        toolbar={<CategoryPicker categories={categories} selected={[category]} onSelect={setCategory} />}
        empty={
          <EmptyState
            icon={CATEGORY_ICONS[category]}
            title={t("feeds.emptyCategory.title")}
            message={t("feeds.emptyCategory.message", { category: t(`common:categories.${category}`) })}
            action={{ label: t("feeds.emptyNew.action"), onPress: () => navigation.navigate("Compose", { category }) }}
          />
        }
      />
    </Screen>
  );
}
