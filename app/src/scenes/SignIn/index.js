import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Notice from "~/components/Notice";
import Page from "~/components/Page";
import { useSession } from "~/stores";
import { SPACE, useTheme } from "~/theme";

import CodeStep from "./CodeStep";
import EmailStep from "./EmailStep";
import Welcome from "./Welcome";

export default function SignIn() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const lapsed = useSession((state) => state.lapsed);
  // `codeIn` says where the code went, once one was asked for.
  const [{ email, codeIn }, setProgress] = useState({ email: "" });

  return (
    <>
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <Page style={styles.page} testID="sign-in">
        <Welcome />
        {lapsed && !codeIn && (
          <Notice message={t("signIn.lapsed")} testID="sign-in-lapsed" />
        )}
        {codeIn ? (
          <CodeStep
            email={email}
            codeIn={codeIn}
            onBack={() => setProgress({ email })}
          />
        ) : (
          <EmailStep email={email} onSent={setProgress} />
        )}
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  page: { maxWidth: 440, justifyContent: "center", gap: SPACE.page },
});
