import { useIsFocused } from "@react-navigation/native";

import CrashGuard from "~/components/CrashGuard";
import OfflineBar from "~/containers/OfflineBar";

function ScreenFrame({ children }) {
  // Screens stay mounted behind each other; one bar is enough to announce.
  const focused = useIsFocused();
  return (
    <>
      {focused && <OfflineBar />}
      <CrashGuard>{children}</CrashGuard>
    </>
  );
}

/** The `screenLayout` of every signed-in screen. */
export default function frameScreen({ children }) {
  return <ScreenFrame>{children}</ScreenFrame>;
}
