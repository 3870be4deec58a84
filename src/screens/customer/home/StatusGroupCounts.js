import { useNavigation } from '@react-navigation/native';
import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import { Row } from '../../../components/layout/Row';
import { STATUS_GROUPS } from '../../../constants/statusGroups';
import { createStyles } from '../../../styles/createStyles';
import { formatNumber } from '../../../utils/format';

const MAX_FONT_SCALE = 1.2;
const COUNTED_GROUPS = [STATUS_GROUPS.in_transit, STATUS_GROUPS.ready, STATUS_GROUPS.delivered];

function CountTile({ group, count }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLoaded = count !== undefined;
  const isHighlighted = group === STATUS_GROUPS.ready && count > 0;
  return (
    <Touchable
      aria-label={isLoaded ? `${formatNumber(count)} ${group.label}` : group.label}
      style={styles.tile}
      onPress={() => navigation.navigate('Packages', { statusGroup: group.value })}
    >
      <Text
        variant="title"
        color={isHighlighted ? 'accent' : 'onHeader'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {isLoaded ? formatNumber(count) : '–'}
      </Text>
      <Text variant="secondary" color="onHeader" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {group.label}
      </Text>
    </Touchable>
  );
}

/** @param {{ counts?: import('../../../services/schema').StatusGroupCounts }} props */
export function StatusGroupCounts({ counts }) {
  return (
    <Row gap="sm" align="stretch">
      {COUNTED_GROUPS.map((group) => (
        <CountTile key={group.value} group={group} count={counts?.[group.countKey]} />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  tile: {
    flex: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.headerControl,
  },
}));
