import CategoryScreen from "../screens/CategoryScreen";
import HomeScreen from "../screens/HomeScreen";
import PostDetailScreen from "../screens/PostDetailScreen";
import SearchScreen from "../screens/SearchScreen";

export const feedTabs = [
  { name: "Home", component: HomeScreen },
  { name: "Category", component: CategoryScreen },
  { name: "Search", component: SearchScreen },
];

export const feedScreens = [{ name: "PostDetail", component: PostDetailScreen }];
