import Icon from "./Icon";
import Row from "./Row";

/** A row that opens a screen or a sheet. */
export default function NavRow({ children, ...props }) {
  return (
    <Row {...props}>
      {children}
      <Icon name="chevron-right" tone="secondary" />
    </Row>
  );
}
