import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import { OpenSans_600SemiBold } from "@expo-google-fonts/open-sans/600SemiBold";
import { OpenSans_700Bold } from "@expo-google-fonts/open-sans/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";

import { FONTS } from "~/theme";

/** Whether loading is over. If it failed, the system's fonts stand in. */
export default function useBundledFonts() {
  const [loaded, error] = useFonts({
    [FONTS.regular]: OpenSans_400Regular,
    [FONTS.semibold]: OpenSans_600SemiBold,
    [FONTS.bold]: OpenSans_700Bold,
    ...MaterialCommunityIcons.font,
  });
  return loaded || error !== null;
}
