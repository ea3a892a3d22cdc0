import { create } from "zustand";

import permission from "~/notifications/permission";

/** `status` is what `permission.read` last gave. */
export const useAlertPermission = create(() => ({ status: null }));

export async function checkAlertPermission() {
  useAlertPermission.setState({ status: await permission.read() });
}

export async function askAlertPermission() {
  await permission.ask();
  await checkAlertPermission();
}
