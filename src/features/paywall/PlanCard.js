import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import ChoiceCard from '../../components/ChoiceCard.js';
import Row from '../../components/Row.js';
import Tag from '../../components/Tag.js';
import {formatCount} from '../../domain/text/formatText.js';
import {createStylesHook, radii, spacing} from '../../theme/index.js';
import BenefitList from './BenefitList.js';
import BenefitRow from './BenefitRow.js';
import {TIER_NAMES, formatPrice, getBenefits} from './planText.js';

const NO_COACH_TEXT = 'No AI coach';

function getTag({trialDayCount}, isCurrent) {
  if (isCurrent) {
    return {label: 'Your plan', background: 'mint'};
  }
  return trialDayCount > 0
    ? {label: `${formatCount(trialDayCount, 'day')} free`, background: 'accent'}
    : null;
}

/** One plan as a radio button. offer has no displayPrice while the prices load. */
const PlanCard = ({offer, isCurrent, ...choiceProps}) => {
  const styles = useStyles();
  const tag = getTag(offer, isCurrent);
  const lacksCoach = offer.tier === 'pro';
  const label = [
    TIER_NAMES[offer.tier],
    offer.displayPrice && formatPrice(offer),
    tag?.label,
    ...getBenefits(offer),
    lacksCoach && NO_COACH_TEXT,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <ChoiceCard label={label} style={styles.card} {...choiceProps}>
      <Row gap="sm" isWrapped style={styles.header}>
        <AppText variant="heading">{TIER_NAMES[offer.tier]}</AppText>
        {tag && <Tag color="onPrimary" style={styles.tag} {...tag} />}
      </Row>
      {offer.displayPrice ? (
        <AppText>
          <AppText variant="cardTitle">{offer.displayPrice}</AppText>
          {` a ${offer.period}`}
        </AppText>
      ) : (
        <View style={styles.priceSkeleton} />
      )}
      <BenefitList plan={offer} />
      {lacksCoach && <BenefitRow text={NO_COACH_TEXT} isExcluded />}
    </ChoiceCard>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      flexBasis: 280,
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
    },
    header: {
      minHeight: 28,
      marginBottom: -spacing.xs,
      paddingRight: spacing.xxl,
    },
    tag: {paddingVertical: spacing.xs},
    priceSkeleton: {
      width: 140,
      height: 30,
      borderRadius: radii.round,
      backgroundColor: colors.surfaceMuted,
    },
  }),
);

export default PlanCard;
