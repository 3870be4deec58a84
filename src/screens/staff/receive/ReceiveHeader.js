import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Pill } from '../../../components/base/Pill';
import { Header } from '../../../components/layout/Header';
import { Scanner } from '../../../components/scanner/Scanner';
import { useToday } from '../../../hooks/today';
import { formatNumber } from '../../../utils/format';

const SHORT_WINDOW_HEIGHT = 700;
const COMPACT_SCANNER_HEIGHT = 60;

/**
 * The title, the day's count and the viewfinder, which shrinks when the form needs the space.
 * @param {{ onScan: (barcode: string) => void }} props
 */
export function ReceiveHeader({ onScan }) {
  const { data: today } = useToday();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isCompact = isKeyboardVisible || height < SHORT_WINDOW_HEIGHT;

  return (
    <Header
      title="Receive"
      actions={
        today && <Pill tone="onHeader" label={`${formatNumber(today.receivedTodayCount)} today`} />
      }
    >
      <Scanner height={isCompact ? COMPACT_SCANNER_HEIGHT : undefined} onScan={onScan} />
    </Header>
  );
}
