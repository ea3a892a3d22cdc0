import Text from "~/components/Text";
import { useTheme } from "~/theme";

/** Highlighted words inside secondary text. */
export default function Mark({ tone, struck, ...props }) {
  const { tints } = useTheme();
  return (
    <Text
      variant="secondary"
      weight={struck ? "regular" : "semibold"}
      tone={tone}
      style={{
        backgroundColor: tints[tone],
        textDecorationLine: struck ? "line-through" : "none",
      }}
      {...props}
    />
  );
}
