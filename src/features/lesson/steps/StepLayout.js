import {StyleSheet, View} from 'react-native';
import Appear from '../../../components/Appear.js';
import AppText from '../../../components/AppText.js';
import ScreenBody from '../../../components/ScreenBody.js';
import {useStopOnLeave} from '../../../components/useStopOnLeave.js';
import {useServices} from '../../../services/ServicesContext.js';
import {spacing} from '../../../theme/index.js';

const StepLayout = ({caption, title, children, ...bodyProps}) => {
  useStopOnLeave(useServices().audioPlayer.stop);
  return (
    <ScreenBody {...bodyProps}>
      <Appear from="right" style={styles.content}>
        <View>
          <AppText variant="caption">{caption}</AppText>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
        </View>
        {children}
      </Appear>
    </ScreenBody>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.lg},
});

export default StepLayout;
