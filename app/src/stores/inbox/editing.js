import api from "~/network/api";
import { forgetAnswer, keepAnswer } from "~/network/serverCache";

import { showFailure } from "../feedback";
import { changeCards, refreshCounts } from "./loading";
import { useInbox } from "./state";

const pathOf = (id) => `/notifications/${id}`;

function settle(change) {
  const { occurrences, deliveries, ...card } = change;
  if (change.deleted) forgetAnswer(pathOf(change.id));
  else keepAnswer(pathOf(change.id), change);
  changeCards([card]);
  refreshCounts();
}

/** Shows `edit` at once, and takes it back if `save` fails. */
async function editCard(id, edit, save) {
  useInbox.setState(({ unsaved }) => ({ unsaved: { ...unsaved, [id]: edit } }));
  const change = await save().catch((error) =>
    error.code === "not_found" ? { id, deleted: true } : showFailure(error),
  );
  const { [id]: newest, ...unsaved } = useInbox.getState().unsaved;
  // A later edit, or a sign-out, has taken over.
  if (newest !== edit) return;
  if (change) settle(change);
  useInbox.setState({ unsaved });
}

export function markCard(id, read) {
  return editCard(id, { read }, () => api.patch(pathOf(id), { read }));
}

export function deleteCard(id) {
  const deleted = { id, deleted: true };
  return editCard(id, deleted, () =>
    api.delete(pathOf(id)).then(() => deleted),
  );
}
