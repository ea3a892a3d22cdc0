import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Text from "~/components/Text";
import { useFeedback } from "~/stores";
import { RADIUS, SPACE, useThemed } from "~/theme";

/** Shows what `askToConfirm` asks. A system modal, so that it holds the focus. */
export default function ConfirmDialog() {
  const { t } = useTranslation();
  const styles = useThemed(stylesFor);
  const question = useFeedback((state) => state.question);
  if (!question) return null;

  const decline = () => question.answer(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={question.title}
      onRequestClose={decline}
    >
      <View style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={decline}
          style={StyleSheet.absoluteFill}
        />
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={styles.content}
          testID="confirm-dialog"
        >
          <Text variant="title" role="heading">
            {question.title}
          </Text>
          <Text tone="secondary" style={styles.message}>
            {question.message}
          </Text>
          <Button
            variant="secondary"
            label={question.cancelLabel ?? t("common.cancel")}
            onPress={decline}
            testID="confirm-no"
          />
          <Button
            variant={question.destructive ? "danger" : "primary"}
            label={question.confirmLabel}
            onPress={() => question.answer(true)}
            testID="confirm-yes"
          />
        </ScrollView>
      </View>
    </Modal>
  );
}

const stylesFor = ({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.section,
    backgroundColor: "rgba(0, 0, 0, 0.5)",
  },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 400,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  content: { padding: SPACE.section, gap: SPACE.gap },
  message: { marginBottom: SPACE.gap },
});
