import { useImperativeHandle, useState } from "react";

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from "react-native";

export const BottomSheetModalProvider = ({ children }) => children;

/** Unlike the library's own mock, this shows its content only while open. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [open, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setOpen(true),
    dismiss() {
      setOpen(false);
      onDismiss();
    },
  }));
  return open ? children : null;
}
