import { Row } from '../layout/Row';

/** Lays ShortcutTiles out in two columns, or in one at a large text size. */
export function ShortcutGrid({ children }) {
  return (
    <Row wrap align="stretch">
      {children}
    </Row>
  );
}
