import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Sheet from "~/components/Sheet";
import RulePreview, { summarisePreview } from "~/containers/RulePreview";
import { COLUMN, SPACE, useThemed } from "~/theme";

/** Stays under the list while it has unsaved changes, and says what they would do. */
export default function SaveBar({ preview, saving, onUndo }) {
  const { t } = useTranslation();
  const styles = useThemed(stylesFor);
  const insets = useSafeAreaInsets();
  const [open, setOpen] = useState(false);
  const { sends = [], stale } = preview;
  const hasDetails =
    !stale && sends.some((send) => send.changed || send.tooLarge);

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.column}>
        <Notice
          icon="flask-outline"
          message={summarisePreview(preview)}
          action={
            hasDetails && {
              label: t("sources.preview.show"),
              onPress: () => setOpen(true),
              testID: "preview-show",
            }
          }
          style={styles.summary}
          testID="preview-summary"
        />
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t("sources.rules.undo")}
            onPress={onUndo}
            style={styles.button}
            testID="rules-undo"
          />
          <Button
            label={t("common.save")}
            busy={saving.busy}
            disabled={saving.disabled}
            onPress={saving.run}
            style={styles.button}
            testID="rules-save"
          />
        </View>
      </View>
      <Sheet
        visible={open}
        title={t("sources.preview.title")}
        onClose={() => setOpen(false)}
      >
        <RulePreview sends={sends} />
      </Sheet>
    </View>
  );
}

const stylesFor = ({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  column: { ...COLUMN, gap: SPACE.gap, padding: SPACE.page },
  // Two lines, so that the list does not jump while a preview loads.
  summary: { minHeight: 60 },
  buttons: { flexDirection: "row", gap: SPACE.gap },
  button: { flex: 1 },
});
