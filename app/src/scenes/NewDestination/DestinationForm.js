import {
  addressOf,
  newDestination,
} from "@webhook-inbox/contract/schemas/destinations";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ChoiceRows from "~/components/ChoiceRows";
import Page from "~/components/Page";
import RowGroup from "~/components/RowGroup";
import Text from "~/components/Text";
import TextField from "~/components/TextField";
import { DESTINATION_ICONS } from "~/containers/DestinationRow";
import useDestinations from "~/hooks/useDestinations";
import useLeaveGuard from "~/hooks/useLeaveGuard";
import useSchemaForm from "~/hooks/useSchemaForm";
import api from "~/network/api";
import { useDevice } from "~/stores";

import PhoneChoice from "./PhoneChoice";

// Phones and browsers add themselves when they sign in.
const KINDS = ["email", "chat", "webhook", "watch"];

const schemaFor = (kind) => ({
  ...newDestination,
  properties: {
    ...newDestination.properties,
    ...(addressOf[kind] && { target: addressOf[kind] }),
  },
});

export default function DestinationForm({ onAdded }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(KINDS[0]);
  const [phoneToken, setPhoneToken] = useState(
    useDevice((device) => device.deviceToken),
  );
  const { data: destinations = [], include } = useDestinations();
  const phones = destinations.filter(
    (each) => each.kind === "phone" && each.deviceToken,
  );
  const phone =
    phones.find((each) => each.deviceToken === phoneToken) ?? phones[0];
  const isWatch = kind === "watch";

  const form = useSchemaForm({
    schema: schemaFor(kind),
    defaultValues: { target: "" },
    messages: isWatch ? {} : { target: t(`destinations.new.${kind}.invalid`) },
    toBody: ({ target }) =>
      isWatch
        ? {
            kind,
            target: t("destinations.new.watch.name", { phone: phone.target }),
            deviceToken: phone.deviceToken,
          }
        : { kind, target },
    async onSubmit(body) {
      const added = await api.post("/destinations", body);
      include(added);
      allowLeaving();
      onAdded(added);
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  function chooseKind(chosen) {
    setKind(chosen);
    form.clearErrors();
  }

  return (
    <Page testID="new-destination">
      <RowGroup>
        <ChoiceRows
          label={t("destinations.new.kind")}
          options={KINDS.map((value) => ({
            value,
            icon: DESTINATION_ICONS[value],
            label: t(`destinations.kind.${value}`),
            description: t(`destinations.new.${value}.meaning`),
          }))}
          value={kind}
          onChange={chooseKind}
          testID="destination-kind"
        />
      </RowGroup>
      {isWatch ? (
        <PhoneChoice phones={phones} chosen={phone} onChoose={setPhoneToken} />
      ) : (
        <TextField
          control={form.control}
          name="target"
          label={t(`destinations.new.${kind}.label`)}
          hint={t(`destinations.new.${kind}.hint`)}
          inputMode={kind === "email" ? "email" : "url"}
          autoComplete={kind === "email" ? "email" : "off"}
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={form.submit}
          testID="destination-target"
        />
      )}
      <Button
        label={t("destinations.add")}
        icon="plus"
        busy={form.busy}
        disabled={form.disabled || (isWatch && !phone)}
        onPress={form.submit}
        testID="destination-create"
      />
      <Text variant="secondary">{t("destinations.new.devices")}</Text>
    </Page>
  );
}
