import {StyleSheet, View} from 'react-native';
import Appear from '../../../components/Appear.js';
import AppText from '../../../components/AppText.js';
import FormBody from '../../../components/FormBody.js';
import {useStopOnLeave} from '../../../components/useStopOnLeave.js';
import {useServices} from '../../../services/ServicesContext.js';
import {spacing} from '../../../theme/index.js';

/** topContent goes between the title and children; useStepScroll can scroll past it. */
const StepLayout = ({
  caption,
  title,
  topContent,
  onTopLayout,
  children,
  ...bodyProps
}) => {
  useStopOnLeave(useServices().audioPlayer.stop);
  return (
    <FormBody {...bodyProps}>
      <Appear from="right" style={styles.content}>
        <View style={styles.content} onLayout={onTopLayout}>
          <View>
            <AppText variant="caption">{caption}</AppText>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
          </View>
          {topContent}
        </View>
        {children}
      </Appear>
    </FormBody>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.lg},
});

export default StepLayout;
