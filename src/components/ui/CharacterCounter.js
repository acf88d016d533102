import AppText from "./AppText";

export default function CharacterCounter({ count, limit, style }) {
  return (
    <AppText variant="caption" color={count > limit ? "danger" : "textMuted"} style={style}>
      {`${count}/${limit}`}
    </AppText>
  );
}
