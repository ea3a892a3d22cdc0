import { useState } from "react";

import { refreshServerData } from "~/network/serverCache";
import { askToConfirm, showFailure, showMessage } from "~/stores";

import useCanEdit from "./useCanEdit";

/**
 * Wraps something that changes the server. `run` asks `confirm` first if there
 * is one, shows `done` or the failure, reloads the data on screen, and resolves
 * to whether it worked.
 */
export default function useAction(perform, { confirm, done } = {}) {
  const [busy, setBusy] = useState(false);
  const canEdit = useCanEdit();

  async function run(...args) {
    if (confirm && !(await askToConfirm(confirm))) return false;
    setBusy(true);
    try {
      await perform(...args);
      if (done) showMessage(done);
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    } finally {
      setBusy(false);
      refreshServerData();
    }
  }

  return { run, busy, disabled: busy || !canEdit };
}
