import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { useBreakpoints } from '../../styles/useBreakpoints';
import { Text } from '../base/Text';
import { SuccessMark } from './SuccessMark';
import { Stack } from '../layout/Stack';

/** The top of a confirmation: a SuccessMark with a haptic, a title and a message. */
export function SuccessSummary({ title, message }) {
  const { isShort } = useBreakpoints();
  useEffect(() => {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, []);

  return (
    <Stack gap="xs" align="center" style={styles.summary}>
      <SuccessMark size={isShort ? 88 : 144} />
      <Text role="heading" aria-level={2} variant="title" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
