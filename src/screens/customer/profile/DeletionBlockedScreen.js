import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { spacing } from '../../../styles/theme';
import { formatCount } from '../../../utils/format';
import { ScreenIntro } from '../../../components/layout/ScreenIntro';
import { BlockingPackageCard } from './BlockingPackageCard';

const getParcelId = (parcel) => parcel.id;
const renderParcel = ({ item }) => <BlockingPackageCard parcel={item} />;

export function DeletionBlockedScreen({ navigation, route }) {
  const { parcels } = route.params;
  return (
    <Screen
      scroll={false}
      header={<Header back title="Data deletion" />}
      footer={
        <Button
          variant="soft"
          icon="chatbubbles-outline"
          title="Contact support"
          onPress={() => navigation.popTo('Tabs', { screen: 'Support' })}
        />
      }
    >
      <FlashList
        data={parcels}
        keyExtractor={getParcelId}
        renderItem={renderParcel}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <ScreenIntro
            icon="cube-outline"
            title={`${formatCount(parcels.length, 'package')} still with us`}
          >
            We can’t delete your account yet. Ask again once everything below is delivered or
            collected.
          </ScreenIntro>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.lg } });
