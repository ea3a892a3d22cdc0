import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import { outcomeOf } from "~/containers/watches/CheckEntry";
import useAction from "~/hooks/useAction";
import { watchPath } from "~/hooks/useWatch";
import api from "~/network/api";
import { showMessage } from "~/stores";
import { SPACE } from "~/theme";

export default function Controls({ query }) {
  const { t } = useTranslation();
  const { id, state } = query.data;
  const step = state === "paused" ? "resume" : "pause";
  const toggle = useAction(query[step]);
  const checkNow = useAction(async () => {
    const check = await api.post(`${watchPath(id)}/check`);
    showMessage(t(`watches.checkedNow.${outcomeOf(check)}`));
  });

  return (
    <View style={styles.controls}>
      <Button
        icon="refresh"
        label={t("watches.checkNow")}
        busy={checkNow.busy}
        disabled={checkNow.disabled}
        onPress={checkNow.run}
        style={styles.control}
        testID="watch-check"
      />
      <Button
        variant="secondary"
        icon={state === "paused" ? "play" : "pause"}
        label={t(`watches.${step}`)}
        disabled={toggle.disabled}
        onPress={toggle.run}
        style={styles.control}
        testID={`watch-${step}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.gap },
  control: { flexGrow: 1 },
});
