import Page from "~/components/Page";

export default function Sources() {
  return <Page />;
}
