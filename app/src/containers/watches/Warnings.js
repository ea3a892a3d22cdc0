import Notice from "~/components/Notice";

export default function Warnings({ warnings }) {
  return warnings.map((warning) => (
    <Notice
      key={warning}
      icon="alert-outline"
      tone="warning"
      message={warning}
      testID="watch-warning"
    />
  ));
}
