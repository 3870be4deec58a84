import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/base/Button';
import { Card } from '../../../../components/base/Card';
import { Divider } from '../../../../components/base/Divider';
import { IconText } from '../../../../components/base/IconText';
import { Pill } from '../../../../components/base/Pill';
import { Stat } from '../../../../components/base/Stat';
import { Text } from '../../../../components/base/Text';
import { Row } from '../../../../components/layout/Row';
import { spacing } from '../../../../styles/theme';
import { formatJmd, formatUsd, formatWeight } from '../../../../utils/format';
import { AnnotationSheet } from './AnnotationSheet';

/** The key figures of a package, and the customer's tags and note. */
export function PackageOverview({ parcel }) {
  const [isEditing, setIsEditing] = useState(false);
  const { tags, note } = parcel;
  const chargePlaceholder = parcel.receivedAt ? 'Unavailable' : 'On arrival';
  return (
    <Card>
      <Row wrap align="flex-start">
        <Stat label="Weight" value={formatWeight(parcel.weightLb) || 'On arrival'} />
        <Stat label="Declared value" value={formatUsd(parcel.declaredValueUsd) || 'Not given'} />
        {!parcel.closedAt && (
          <Stat
            label="Est. charge"
            value={formatJmd(parcel.estimatedChargeJmd) || chargePlaceholder}
          />
        )}
      </Row>
      <Divider />
      <Row wrap gap="sm">
        {tags.map((tag) => (
          <Pill key={tag} label={tag} />
        ))}
        {tags.length === 0 && (
          <Text variant="secondary" color="textMuted">
            No tags
          </Text>
        )}
        <Button
          variant="link"
          title="Edit tags and note"
          style={styles.editButton}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {Boolean(note) && (
        <IconText icon="reader-outline" color="text">
          {note}
        </IconText>
      )}
      <AnnotationSheet parcel={parcel} visible={isEditing} onClose={() => setIsEditing(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  editButton: { marginLeft: 'auto', marginVertical: -spacing.md },
});
