import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { SPACE, useTheme } from "~/theme";

export default function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      aria-label={t("common.loading")}
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, padding: SPACE.section },
});
