import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Section from "~/components/Section";
import SourceActions from "~/containers/SourceActions";
import useCanEdit from "~/hooks/useCanEdit";
import { askToConfirm, deleteCard, markCard } from "~/stores";

/** A held card is left unread: a look at it must not take it out of its digest. */
function useMarkOnOpening({ id, read, state }, canEdit) {
  const opened = useRef(false);
  useEffect(() => {
    if (opened.current || !canEdit) return;
    opened.current = true;
    if (!read && state !== "held") markCard(id, true);
  }, [id, read, state, canEdit]);
}

export default function Actions({ card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  useMarkOnOpening(card, canEdit);

  async function remove() {
    const agreed = await askToConfirm({
      title: t("inbox.detail.deleteTitle"),
      message: t("inbox.detail.deleteMessage"),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (!agreed) return;
    navigation.goBack();
    deleteCard(card.id);
  }

  return (
    <Section title={t("inbox.detail.actions")}>
      <SourceActions card={card} />
      <Button
        variant="secondary"
        icon={card.read ? "email-outline" : "check"}
        label={t(card.read ? "inbox.markUnread" : "inbox.markRead")}
        disabled={!canEdit}
        onPress={() => markCard(card.id, !card.read)}
        testID="notification-mark"
      />
      <Button
        variant="danger"
        icon="delete-outline"
        label={t("common.delete")}
        disabled={!canEdit}
        onPress={remove}
        testID="notification-delete"
      />
    </Section>
  );
}
