import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Text } from '../../components/base/Text';
import { Stack } from '../../components/layout/Stack';
import { useRequestResetCode } from '../../hooks/auth';
import { getErrorMessage } from '../../services/apiError';
import { showErrorToast, showSuccessToast } from '../../utils/toast';

export function ResendCodeCard({ email }) {
  const requestCode = useRequestResetCode();

  function resendCode() {
    requestCode.mutate(
      { email },
      {
        onSuccess: () => showSuccessToast('New code sent', 'Use the one in the latest e-mail.'),
        onError: (error) => showErrorToast(getErrorMessage(error)),
      },
    );
  }

  return (
    <Card>
      <Stack gap="none">
        <Text variant="label">Nothing in your inbox?</Text>
        <Text variant="secondary" color="textMuted">
          It can take a minute. Check your spam too.
        </Text>
      </Stack>
      <Button
        compact
        variant="soft"
        icon="refresh"
        title="Send a new code"
        loading={requestCode.isPending}
        onPress={resendCode}
      />
    </Card>
  );
}
