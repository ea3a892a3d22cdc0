import * as Clipboard from "expo-clipboard";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RADIUS, SPACE, useThemed } from "~/theme";

import Button from "./Button";
import Text from "./Text";

const COPIED_SHOWN_MS = 2000;

/** `testID` names the text, and `${testID}-copy` its button. */
export default function CodeBlock({ label, text, onCopy, testID }) {
  const { t } = useTranslation();
  const styles = useThemed(stylesFor);
  const [copied, setCopied] = useState(false);

  useEffect(() => {
    if (!copied) return undefined;
    const timer = setTimeout(() => setCopied(false), COPIED_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [copied]);

  async function copy() {
    const worked = await Clipboard.setStringAsync(text);
    setCopied(worked);
    if (worked) onCopy?.();
  }

  return (
    <View style={styles.block}>
      <View style={styles.top}>
        <Text variant="secondary" weight="semibold" style={styles.label}>
          {label}
        </Text>
        <Button
          variant="text"
          tone={copied ? "success" : "primary"}
          icon={copied ? "check" : "content-copy"}
          label={t(copied ? "common.copied" : "common.copy")}
          accessibilityLabel={t(copied ? "common.copied" : "common.copyNamed", {
            label,
          })}
          onPress={copy}
          testID={testID && `${testID}-copy`}
        />
      </View>
      <Text variant="code" selectable style={styles.code} testID={testID}>
        {text}
      </Text>
    </View>
  );
}

const stylesFor = ({ colors }) => ({
  block: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardMuted,
  },
  top: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.page,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  label: { flex: 1 },
  code: { padding: SPACE.page },
});
