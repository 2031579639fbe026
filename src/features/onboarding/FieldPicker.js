import {StyleSheet, View, useWindowDimensions} from 'react-native';
import AppText from '../../components/AppText.js';
import ChoiceCard from '../../components/ChoiceCard.js';
import IconTile from '../../components/IconTile.js';
import {getFields} from '../../course/index.js';
import {
  FIELD_APPEARANCES,
  MAX_FIELD_NAME_FONT_SCALE,
  spacing,
  useIsTextLarge,
} from '../../theme/index.js';

// Below this width, "Entrepreneurship" does not fit in half a row.
const MIN_GRID_WIDTH = 375;

const FieldPicker = ({fieldId, onChange}) => {
  const {width, fontScale} = useWindowDimensions();
  const isGrid = width / fontScale >= MIN_GRID_WIDTH;
  const listCardStyle = useIsTextLarge() ? styles.stackedCard : styles.rowCard;
  return (
    <>
      <AppText variant="title" role="heading">
        What do you work in?
      </AppText>
      <AppText>
        Level A1 of your field is free. You can’t change your free field later.
      </AppText>
      <View role="radiogroup" aria-label="Field" style={styles.fields}>
        {getFields().map(({id, name, tagline}) => (
          <ChoiceCard
            key={id}
            label={name}
            isSelected={id === fieldId}
            onPress={() => onChange(id)}
            style={isGrid ? styles.gridCard : listCardStyle}>
            <IconTile {...FIELD_APPEARANCES[id]} />
            <View style={styles.texts}>
              <AppText
                variant="bodyBold"
                maxFontSizeMultiplier={MAX_FIELD_NAME_FONT_SCALE}>
                {name}
              </AppText>
              <AppText variant="caption">{tagline}</AppText>
            </View>
          </ChoiceCard>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  gridCard: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 156,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingRight: spacing.xs,
  },
  rowCard: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  stackedCard: {width: '100%', gap: spacing.sm},
  texts: {flexShrink: 1},
});

export default FieldPicker;
