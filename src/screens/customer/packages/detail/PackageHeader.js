import { StyleSheet } from 'react-native';
import { Icon } from '../../../../components/base/Icon';
import { Text } from '../../../../components/base/Text';
import { Touchable } from '../../../../components/base/Touchable';
import { Header } from '../../../../components/layout/Header';
import { RoutePicture } from '../../../../components/packages/RoutePicture';
import { sizes } from '../../../../styles/theme';
import { copyText } from '../../../../utils/copyText';
import { formatParcelTitle } from '../../../../utils/format';
import { PinButton } from './PinButton';

export function PackageHeader({ parcel }) {
  const { trackingNumber } = parcel;
  return (
    <Header back title={formatParcelTitle(parcel)} actions={<PinButton parcel={parcel} />}>
      <Touchable
        aria-label={`Copy tracking number ${trackingNumber}`}
        style={styles.copyButton}
        onPress={() => copyText(trackingNumber, 'Tracking number')}
      >
        <Text
          variant="secondary"
          color="onHeaderMuted"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.4}
        >
          {trackingNumber}
        </Text>
        <Icon name="copy-outline" size={15} color="onHeaderMuted" />
      </Touchable>
      <RoutePicture parcel={parcel} />
    </Header>
  );
}

const styles = StyleSheet.create({
  // The 44 pt target extends into the gaps around its one line of text.
  copyButton: {
    zIndex: 1,
    maxWidth: '100%',
    minHeight: sizes.target,
    marginTop: -22,
    marginBottom: -20,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
