import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { IconText } from '../../../components/base/IconText';
import { ListCard } from '../../../components/base/ListCard';
import { formatActiveBooking } from '../../../components/delivery/deliveryFormat';
import { ParcelRow } from '../../../components/delivery/ParcelRow';
import { Section } from '../../../components/layout/Section';
import { spacing } from '../../../styles/theme';

/** A branch, and the ready packages that wait there. */
export function BranchPackages({ branch, packages }) {
  const navigation = useNavigation();
  return (
    <Section title={branch ? `Ready at ${branch.name}, ${branch.parish}` : 'Ready for pickup'}>
      {branch && (
        <View style={styles.hours}>
          <IconText icon="time-outline">{branch.hours}</IconText>
        </View>
      )}
      <ListCard>
        {packages.map((parcel) => (
          <ParcelRow
            key={parcel.id}
            parcel={parcel}
            detail={formatActiveBooking(parcel)}
            onPress={() => navigation.navigate('PackageDetail', { packageId: parcel.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ hours: { marginTop: -spacing.sm } });
