import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import { t } from "~/i18n";
import Layout from "~/layout";
import useBundledFonts from "~/layout/useBundledFonts";
import Navigation from "~/navigation";
import linking from "~/navigation/linking";
import {
  restoreDevice,
  restoreSession,
  showFailure,
  useSession,
} from "~/stores";

import SignedInServices from "./SignedInServices";

const DOCUMENT_TITLE = {
  formatter: (options) =>
    [options?.title, t("common.appName")].filter(Boolean).join(" · "),
};

SplashScreen.preventAutoHideAsync();

export default function App() {
  const fontsReady = useBundledFonts();
  const [restored, setRestored] = useState(false);
  const [canNavigate, setCanNavigate] = useState(false);
  const token = useSession((state) => state.token);

  useEffect(() => {
    restoreDevice()
      .then(restoreSession)
      .catch(showFailure)
      .finally(() => setRestored(true));
  }, []);

  function reveal() {
    setCanNavigate(true);
    SplashScreen.hideAsync();
  }

  if (!fontsReady || !restored) return null;
  return (
    <Layout linking={linking} documentTitle={DOCUMENT_TITLE} onReady={reveal}>
      <Navigation signedIn={token !== null} />
      {token !== null && canNavigate && <SignedInServices token={token} />}
    </Layout>
  );
}
