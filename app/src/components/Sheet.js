import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { createContext, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import holdFocus from "~/lib/holdFocus";
import onDismissKey from "~/lib/onDismissKey";
import stopAll from "~/lib/stopAll";
import { COLUMN, RADIUS, SPACE, useThemed } from "~/theme";

import IconButton from "./IconButton";
import Text from "./Text";

export const InsideSheet = createContext(false);

function Backdrop(props) {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function Dialog(props) {
  const view = useRef(null);
  useEffect(() => holdFocus(view.current), []);
  return <View ref={view} role="dialog" aria-modal {...props} />;
}

/** A bottom sheet as tall as its content. `flush` drops the padding, for rows. */
export default function Sheet({
  visible,
  title,
  onClose,
  flush,
  children,
  testID,
}) {
  const { t } = useTranslation();
  const styles = useThemed(stylesFor);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const modal = useRef(null);
  const presented = useRef(false);

  useEffect(() => {
    if (!visible) {
      // Dismissing a sheet that is already gone keeps it from opening again.
      if (presented.current) modal.current.dismiss();
      return undefined;
    }
    presented.current = true;
    // A keyboard that is open for the page's field would cover the sheet.
    Keyboard.dismiss();
    modal.current.present();
    const dismiss = () => modal.current?.dismiss();
    return stopAll([
      onDismissKey(dismiss),
      navigation.addListener("blur", dismiss),
    ]);
  }, [visible, navigation]);

  function handleDismiss() {
    presented.current = false;
    if (visible) onClose();
  }

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={handleDismiss}
      // Otherwise the whole content is announced as one slider.
      accessible={false}
      accessibilityRole={null}
      topInset={insets.top + SPACE.section}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      containerStyle={styles.container}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Dialog
          aria-label={title}
          style={{ paddingBottom: insets.bottom + SPACE.page }}
          testID={testID}
        >
          <View style={styles.top}>
            <Text
              variant="title"
              role="heading"
              aria-level={2}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              icon="close"
              tone="secondary"
              label={t("common.close")}
              onPress={onClose}
            />
          </View>
          <View style={!flush && styles.padded}>
            <InsideSheet value>{children}</InsideSheet>
          </View>
        </Dialog>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const stylesFor = ({ colors }) => ({
  container: { maxWidth: COLUMN.maxWidth, marginHorizontal: "auto" },
  background: {
    backgroundColor: colors.card,
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: { backgroundColor: colors.outline },
  top: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.page,
    paddingRight: SPACE.tight,
    paddingBottom: SPACE.tight,
  },
  title: { flex: 1 },
  padded: { paddingHorizontal: SPACE.page, gap: SPACE.gap },
});
