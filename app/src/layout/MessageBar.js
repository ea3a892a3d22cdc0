import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { dismissMessage, useFeedback } from "~/stores";
import { COLUMN, TAB_BAR_HEIGHT } from "~/theme";

const SHOWN_MS = 5000;

/** Shows what `showMessage` says. */
export default function MessageBar() {
  const { t } = useTranslation();
  const message = useFeedback((state) => state.message);

  useEffect(() => {
    // A phone's keyboard would hide the bar, and with it a failed save.
    if (message && Keyboard.isVisible()) Keyboard.dismiss();
  }, [message]);

  if (!message) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={SHOWN_MS}
      onDismiss={dismissMessage}
      icon="close"
      onIconPress={dismissMessage}
      iconAccessibilityLabel={t("common.close")}
      wrapperStyle={styles.wrapper}
      testID="message-bar"
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { ...COLUMN, bottom: TAB_BAR_HEIGHT },
});
