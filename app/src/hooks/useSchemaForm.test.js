import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import Button from "~/components/Button";
import TextField from "~/components/TextField";
import api from "~/network/api";
import { fakeServer, refusal } from "~testing/fakeServer";
import { renderScreen } from "~testing/renderScreen";

import useSchemaForm from "./useSchemaForm";

const schema = {
  type: "object",
  required: ["name"],
  additionalProperties: false,
  properties: { name: { type: "string", maxLength: 5 } },
};

function NameForm() {
  const form = useSchemaForm({
    schema,
    defaultValues: { name: "" },
    toBody: ({ name }) => ({ name: name.trim() || undefined }),
    onSubmit: (body) => api.post("/names", body),
  });
  return (
    <>
      <TextField control={form.control} name="name" label="Name" />
      <Button label="Save" onPress={form.submit} />
    </>
  );
}

async function submit(name, answer = null) {
  const requests = fakeServer({ "POST /names": answer });
  await renderScreen(NameForm);
  fireEvent.changeText(screen.getByLabelText("Name"), name);
  fireEvent.press(screen.getByText("Save"));
  return requests;
}

test.each([
  ["  ", "Fill this in."],
  ["backups", "Use at most 5 characters."],
])("%j is refused before it is sent", async (name, message) => {
  const requests = await submit(name);

  expect(await screen.findByRole("alert")).toHaveTextContent(message);
  expect(requests).toEqual([]);
});

test("sends the body that the fields make", async () => {
  const requests = await submit(" cron ");

  await waitFor(() => expect(requests[0].body).toEqual({ name: "cron" }));
});

test("puts the server's refusal beside its field", async () => {
  await submit("cron", refusal(422, { field: "name", message: "Taken." }));

  expect(await screen.findByRole("alert")).toHaveTextContent("Taken.");
});

test("a failed save is shown and keeps what was typed", async () => {
  await submit("cron", () => Promise.reject(new TypeError("no route")));

  expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("cron");
});
