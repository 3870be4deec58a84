import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { Button } from '../../../components/base/Button';
import { Card } from '../../../components/base/Card';
import { Text } from '../../../components/base/Text';
import { SuccessMark } from '../../../components/feedback/SuccessMark';
import { Stack } from '../../../components/layout/Stack';

export function NewAccountCard({ accountNumber }) {
  const navigation = useNavigation();
  useEffect(() => {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, []);

  return (
    <Card>
      <Stack gap="xs">
        <SuccessMark size={104} />
        <Text role="heading" aria-level={2} variant="heading" align="center">
          You’re ready to shop
        </Text>
        <Text color="textMuted" align="center">
          Your account number is
        </Text>
        <Text variant="display" color="primary" align="center" maxFontSizeMultiplier={1.3}>
          {accountNumber}
        </Text>
        <Text variant="secondary" color="textMuted" align="center">
          It’s part of your addresses, so we know which packages are yours.
        </Text>
      </Stack>
      <Button title="See my addresses" onPress={() => navigation.navigate('Addresses')} />
    </Card>
  );
}
