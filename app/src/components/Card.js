import { View } from "react-native";
import { Card as PaperCard, TouchableRipple } from "react-native-paper";

import { RADIUS, SPACE, useThemed } from "~/theme";

/** A padded surface that spaces its children; a button when given `onPress`. */
export default function Card({ muted, onPress, style, children, ...props }) {
  const styles = useThemed(stylesFor);
  const contentStyle = [styles.content, style];

  return (
    <PaperCard mode="contained" style={[styles.card, muted && styles.muted]}>
      {onPress ? (
        <TouchableRipple
          role="button"
          borderless
          onPress={() => onPress()}
          style={styles.ripple}
          {...props}
        >
          <View style={contentStyle}>{children}</View>
        </TouchableRipple>
      ) : (
        <View style={contentStyle} {...props}>
          {children}
        </View>
      )}
    </PaperCard>
  );
}

const stylesFor = ({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    boxShadow: "0 1px 3px rgba(16, 38, 77, 0.14)",
  },
  muted: { backgroundColor: colors.cardMuted },
  ripple: { borderRadius: RADIUS.card },
  content: { padding: SPACE.page, gap: SPACE.gap },
});
