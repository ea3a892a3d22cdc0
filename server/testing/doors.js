import { execFile } from "node:child_process";
import { promisify } from "node:util";

/** Runs the real curl with `input` on its standard input. Gives `{status, body}`. */
export async function curl(args, input) {
  const running = promisify(execFile)("curl", [
    ...["--silent", "--noproxy", "*", "--write-out", "\n%{http_code}"],
    ...args,
  ]);
  running.child.stdin.end(input);
  const [body, status] = (await running).stdout.split("\n");
  return { status: Number(status), body: JSON.parse(body) };
}

/** Posts `body` exactly as given. */
export async function postRaw(url, body, headers) {
  const response = await fetch(url, { method: "POST", body, headers });
  const { status } = response;
  return { status, headers: response.headers, body: await response.json() };
}

export async function activityOf(owner, source) {
  return (await owner.get(`/sources/${source.id}/activity`)).items;
}
