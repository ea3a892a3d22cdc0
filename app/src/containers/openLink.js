import { Linking } from "react-native";

import { t } from "~/i18n";
import { showMessage } from "~/stores";

export default function openLink(url) {
  Linking.openURL(url).catch(() => showMessage(t("inbox.detail.linkFailed")));
}
