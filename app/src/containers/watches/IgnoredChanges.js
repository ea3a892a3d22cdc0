import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Text from "~/components/Text";
import { SPACE } from "~/theme";

import FirstFew from "./FirstFew";

export default function IgnoredChanges({ ignored }) {
  const { t } = useTranslation();
  const quote = (text) => (text ? `“${text}”` : t("watches.check.nothing"));

  return (
    <View style={styles.list} testID="check-ignored">
      <FirstFew testID="check-ignored-more">
        {ignored.map(({ reason, before, after }, index) => (
          <View key={index}>
            <Text variant="meta" weight="semibold">
              {t("watches.check.ignoredAs", { reason })}
            </Text>
            <Text variant="secondary" tone="text">
              {quote(before)} → {quote(after)}
            </Text>
          </View>
        ))}
      </FirstFew>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.tight } });
