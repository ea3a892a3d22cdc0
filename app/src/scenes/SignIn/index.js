import Page from "~/components/Page";

export default function SignIn() {
  return <Page />;
}
