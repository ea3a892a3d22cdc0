import { useState } from "react";

import DestinationForm from "./DestinationForm";
import SecretHandover from "./SecretHandover";

export default function NewDestination({ navigation }) {
  // Holds a secret, so it stays out of routes and the cache.
  const [webhook, setWebhook] = useState(null);
  const open = ({ id }) => navigation.replace("Destination", { id });

  return webhook ? (
    <SecretHandover
      secret={webhook.signingSecret}
      onDone={() => open(webhook)}
    />
  ) : (
    <DestinationForm
      onAdded={(added) =>
        added.signingSecret ? setWebhook(added) : open(added)
      }
    />
  );
}
