import {StyleSheet, View} from 'react-native';
import SegmentedControl from '../../components/SegmentedControl.js';
import {compareTiers} from '../../domain/access.js';
import {spacing} from '../../theme/index.js';
import PlanCard from './PlanCard.js';
import {PERIOD_NAMES} from './planText.js';

const PlanPicker = ({
  offers,
  selectedOffer,
  currentOffer,
  isDisabled,
  onChange,
}) => {
  const periodOptions = Object.entries(PERIOD_NAMES)
    .filter(([period]) => offers.some(offer => offer.period === period))
    .map(([value, text]) => ({value, text}));
  const periodOffers = offers
    .filter(({period}) => period === selectedOffer.period)
    .sort((first, second) => compareTiers(second.tier, first.tier));

  return (
    <>
      <SegmentedControl
        label="Billing period"
        options={periodOptions}
        value={selectedOffer.period}
        isDisabled={isDisabled}
        onChange={period => onChange({tier: selectedOffer.tier, period})}
      />
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {periodOffers.map(offer => (
          <PlanCard
            key={offer.tier}
            offer={offer}
            isCurrent={offer === currentOffer}
            isSelected={offer === selectedOffer}
            isDisabled={isDisabled}
            onPress={() => onChange(offer)}
          />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  plans: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
});

export default PlanPicker;
