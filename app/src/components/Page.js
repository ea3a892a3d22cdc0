import { ScrollView } from "react-native";

import { SPACE } from "~/theme";

import usePageScroll from "./usePageScroll";

/** A scrolling screen that spaces its children. */
export default function Page({ onRefresh, style, ...props }) {
  const scroll = usePageScroll(onRefresh);
  return (
    <ScrollView
      {...scroll}
      contentContainerStyle={[
        scroll.contentContainerStyle,
        { gap: SPACE.gap },
        style,
      ]}
      {...props}
    />
  );
}
