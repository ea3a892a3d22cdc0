import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import logo from "~/assets/logo.png";
import Text from "~/components/Text";
import { SPACE } from "~/theme";

export default function Welcome() {
  const { t } = useTranslation();
  return (
    <View style={styles.welcome}>
      <Image source={logo} style={styles.logo} aria-hidden />
      <Text variant="welcome" role="heading" style={styles.centred}>
        {t("common.appName")}
      </Text>
      <Text tone="secondary" style={styles.centred}>
        {t("signIn.tagline")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: "center", gap: SPACE.tight, padding: SPACE.gap },
  logo: { width: 72, height: 72, marginBottom: SPACE.gap },
  centred: { textAlign: "center" },
});
