export default function QuietBar() {
  return null;
}
