import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';
import {getLesson} from '../../course/index.js';
import {useAppStore} from '../../store/StoreContext.js';
import {createStylesHook, radii, spacing} from '../../theme/index.js';

const StepHeader = ({step, onShowStep, onRepeat}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const {lessonId, order: stepIndex} = step;
  const {stepIds} = getLesson(lessonId);
  const answers = useAppStore(state => state.lessonsById[lessonId]?.answers);
  const furthestStepIndex = useAppStore(
    state => state.lessonsById[lessonId]?.progress.furthestStepIndex ?? 0,
  );

  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon="x"
        label="Close lesson"
        background="transparent"
        onPress={() => navigation.goBack()}
      />
      <IconButton
        icon="arrow-left"
        label="Previous step"
        isDisabled={stepIndex === 0}
        onPress={() => onShowStep(stepIndex - 1)}
      />
      <View
        accessible
        role="img"
        aria-label={`Step ${stepIndex + 1} of ${stepIds.length}`}
        style={styles.dots}>
        {stepIds.map((stepId, index) => (
          <View
            key={stepId}
            style={[
              styles.dot,
              answers?.[stepId] && styles.answeredDot,
              index === stepIndex && styles.currentDot,
            ]}
          />
        ))}
      </View>
      <IconButton
        icon="arrow-right"
        label="Next step"
        isDisabled={stepIndex >= furthestStepIndex}
        onPress={() => onShowStep(stepIndex + 1)}
      />
      <IconButton
        icon="rotate-ccw"
        label="Repeat this step"
        onPress={onRepeat}
      />
    </Row>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    header: {marginLeft: -spacing.md},
    dots: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingHorizontal: spacing.xs,
    },
    dot: {
      flex: 1,
      maxWidth: 8,
      aspectRatio: 1,
      borderRadius: radii.round,
      backgroundColor: colors.track,
    },
    answeredDot: {backgroundColor: colors.textBody},
    currentDot: {
      flex: 2.5,
      maxWidth: 20,
      aspectRatio: 2.5,
      backgroundColor: colors.primary,
    },
  }),
);

export default StepHeader;
