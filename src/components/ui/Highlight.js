import { Text } from "react-native";

import { useColor } from "../../context/ThemeContext";
import { withAlpha } from "../../theme/tokens";
import { splitByMatches } from "../../utils/searchText";

/** Inside a text component, renders `text` with the matches of the search `query` marked. */
export default function Highlight({ text, query, color = "accent" }) {
  const backgroundColor = withAlpha(useColor(color), 0.2);
  if (!query) return text;

  return splitByMatches(text, query).map((run, index) =>
    run.isMatch ? (
      <Text key={index} style={{ backgroundColor, fontWeight: "700" }}>
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );
}
