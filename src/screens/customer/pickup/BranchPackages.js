import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { IconText } from '../../../components/base/IconText';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { formatActiveBooking } from '../../../components/delivery/deliveryFormat';
import { Section } from '../../../components/layout/Section';
import { ServiceIconTile } from '../../../components/packages/ServiceIconTile';
import { spacing } from '../../../styles/theme';
import { formatParcelSize, formatParcelTitle, joinDetails } from '../../../utils/format';

/** A branch, and the ready packages that wait there. */
export function BranchPackages({ branch, packages }) {
  const navigation = useNavigation();
  return (
    <Section title={`Ready at ${branch?.name ?? 'your branch'}`}>
      {branch && (
        <View style={styles.hours}>
          <IconText icon="time-outline">{joinDetails(branch.hours, branch.parish)}</IconText>
        </View>
      )}
      <ListCard>
        {packages.map((parcel) => (
          <ListRow
            key={parcel.id}
            leading={<ServiceIconTile origin={parcel.origin} mode={parcel.mode} />}
            title={formatParcelTitle(parcel)}
            subtitle={joinDetails(
              formatParcelSize(parcel),
              formatActiveBooking(parcel) || parcel.trackingNumber,
            )}
            onPress={() => navigation.navigate('PackageDetail', { packageId: parcel.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ hours: { marginTop: -spacing.sm } });
