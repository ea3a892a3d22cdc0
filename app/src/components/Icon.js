import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { useTheme } from "~/theme";

/** Decorative: the text or control beside it carries the meaning. */
export default function Icon({ name, size = 22, tone = "primary", color }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={color ?? colors[tone]}
      aria-hidden
    />
  );
}
