import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import IconTile from '../../components/IconTile.js';
import Row from '../../components/Row.js';
import Tag from '../../components/Tag.js';
import {ROUTES} from '../../config/routeNames.js';
import {getFields} from '../../course/index.js';
import {useAppStore} from '../../store/StoreContext.js';
import {useTier} from '../../store/useTier.js';
import {createStylesHook, spacing} from '../../theme/index.js';
import {getPlanSummary} from './planSummary.js';

const TIER_DETAILS = {
  free: {icon: 'book-open', actionLabel: 'See plans', requiredTier: 'pro'},
  pro: {icon: 'crown', actionLabel: 'Add the AI coach', requiredTier: 'proAI'},
  proAI: {icon: 'sparkles', actionLabel: 'Change plan', requiredTier: 'pro'},
};

const PlanSummaryCard = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const tier = useTier();
  const entitlement = useAppStore(state => state.entitlement);
  const freeFieldId = useAppStore(state => state.settings.freeFieldId);
  const {icon, actionLabel, requiredTier} = TIER_DETAILS[tier];
  const {title, periodName, detail} = getPlanSummary({
    entitlement,
    tier,
    freeFieldName: getFields().find(({id}) => id === freeFieldId)?.name,
    currentTime: new Date().toISOString(),
  });

  return (
    <Card style={styles.card}>
      <Row>
        <IconTile icon={icon} color="accent" />
        <View style={styles.texts}>
          <AppText variant="label" color="onInverseSecondary">
            Your plan
          </AppText>
          <Row gap="sm" isWrapped>
            <AppText variant="cardTitle" color="onInverse">
              {title}
            </AppText>
            {periodName && (
              <Tag
                label={periodName}
                background="inverseOverlay"
                color="onInverse"
                style={styles.tag}
              />
            )}
          </Row>
        </View>
      </Row>
      <AppText color="onInverseSecondary">{detail}</AppText>
      <Button
        label={actionLabel}
        style={styles.action}
        onPress={() => navigation.navigate(ROUTES.paywall, {requiredTier})}
      />
    </Card>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {backgroundColor: colors.surfaceInverse},
    texts: {flex: 1},
    action: {boxShadow: 'none'},
    tag: {paddingVertical: spacing.xs},
  }),
);

export default PlanSummaryCard;
