import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { useDispatch } from "react-redux";

import RecentSearches from "../components/search/RecentSearches";
import SearchBar from "../components/search/SearchBar";
import { PostResults, UserResults } from "../components/search/SearchResults";
import IconLabel from "../components/ui/IconLabel";
import Screen from "../components/ui/Screen";
import SegmentedControl from "../components/ui/SegmentedControl";
import useDebouncedValue from "../hooks/useDebouncedValue";
import { searchRecorded } from "../store/recentSearchesSlice";
import { SPACING } from "../theme/tokens";
import { countCharacters } from "../utils/graphemes";
import { searchQuerySchema, TEXT_LIMITS } from "../utils/schemas";

const DEBOUNCE_MS = 300;
const RESULT_LISTS = { posts: PostResults, users: UserResults };

export default function SearchScreen() {
  const { t } = useTranslation("search");
  const dispatch = useDispatch();
  const [text, setText] = useState("");
  const [scope, setScope] = useState("posts");
  const typedQuery = searchQuerySchema.safeParse(text).data;
  const searchQuery = useDebouncedValue(typedQuery, DEBOUNCE_MS);
  const characterCount = countCharacters(text);
  const ResultList = RESULT_LISTS[scope];

  // Submitting, scrolling the results and opening one all blur the input.
  function recordSearch() {
    if (typedQuery) dispatch(searchRecorded(typedQuery));
  }

  function repeatSearch(query) {
    Keyboard.dismiss();
    setText(query);
    dispatch(searchRecorded(query));
  }

  return (
    <Screen header={<SearchBar value={text} onChangeText={setText} onBlur={recordSearch} />}>
      {characterCount === 0 ? (
        <RecentSearches onSelect={repeatSearch} />
      ) : (
        <>
          <SegmentedControl
            options={Object.keys(RESULT_LISTS).map((value) => ({ value, label: t(value) }))}
            value={scope}
            onChange={setScope}
            style={styles.scopes}
          />
          {typedQuery ? null : (
            <IconLabel
              icon={TextCursorInput}
              label={t(characterCount > TEXT_LIMITS.searchQuery ? "tooLong" : "tooShort")}
              style={styles.hint}
            />
          )}
          {typedQuery && searchQuery ? <ResultList searchQuery={searchQuery} /> : null}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scopes: { marginHorizontal: SPACING.gutter, marginTop: SPACING.md, marginBottom: SPACING.sm },
  hint: { justifyContent: "center", padding: SPACING.xl },
});
