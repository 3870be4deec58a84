import { Button } from '../base/Button';
import { ProgressBar } from '../base/ProgressBar';
import { Text } from '../base/Text';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';

/**
 * The progress of a pending `useUploadMutation`, with its Cancel button.
 * @param {{ upload: { progress: number, cancel: () => void } }} props
 */
export function UploadProgress({ upload: { progress, cancel } }) {
  return (
    <Row gap="lg">
      <Stack grow gap="sm">
        <Row justify="space-between">
          <Text variant="bodyBold">Uploading…</Text>
          <Text variant="secondary" color="textMuted">
            {Math.round(progress * 100)}%
          </Text>
        </Row>
        <ProgressBar progress={progress} label="Upload progress" />
      </Stack>
      <Button
        compact
        variant="neutral"
        title="Cancel"
        aria-label="Cancel upload"
        onPress={cancel}
      />
    </Row>
  );
}
