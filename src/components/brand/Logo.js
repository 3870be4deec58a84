import { Path, Svg } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { Text } from '../base/Text';
import { Row } from '../layout/Row';

/** The mark and the product's name, for a green background. */
export function Logo() {
  const { colors } = useTheme();
  return (
    <Row gap="sm">
      <Svg width={34} height={34} viewBox="0 0 100 100">
        <Path d="M92 12 8 40l34 10zM92 12 64 92 52 58z" fill={colors.accent} />
        <Path d="M92 12 42 50 6 78l32-13-12 31 26-38z" fill={colors.accentLight} />
      </Svg>
      <Text variant="title" color="onHeader" allowFontScaling={false}>
        Swallowtail
      </Text>
    </Row>
  );
}
