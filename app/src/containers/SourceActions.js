export default function SourceActions() {
  return null;
}
