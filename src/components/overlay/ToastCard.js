import { View } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { Card } from '../base/Card';
import { IconTile } from '../base/IconTile';
import { Text } from '../base/Text';

/** @param {{ icon: string, tone: string, title: string, detail?: string }} props */
export function ToastCard({ icon, tone, title, detail }) {
  const styles = useStyles();
  return (
    <Card role="status" style={styles.toast}>
      <IconTile icon={icon} tone={tone} size={36} />
      <View style={styles.text}>
        <Text variant="bodyBold">{title}</Text>
        {Boolean(detail) && (
          <Text variant="secondary" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  toast: {
    // A toast covers the header, whose buttons must stay usable.
    pointerEvents: 'none',
    width: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: 10,
    boxShadow: shadows.floating,
  },
  text: { flex: 1 },
}));
