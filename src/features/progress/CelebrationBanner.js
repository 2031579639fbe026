import Target from 'lucide-react-native/icons/target';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Appear from '../../components/Appear.js';
import AppText from '../../components/AppText.js';
import Confetti from '../../components/Confetti.js';
import Icon from '../../components/Icon.js';
import {useAnnouncement} from '../../components/useAnnouncement.js';
import {playResultHaptic} from '../../services/haptics.js';
import {getTileShape, spacing, useColors} from '../../theme/index.js';
import {ACHIEVEMENT_DETAILS} from './achievementDetails.js';

const BANNER_HEIGHT = 28;
const MAX_BANNER_FONT_SCALE = 1.2;

function getAppearance({achievementId}) {
  if (!achievementId) {
    return {icon: Target, color: 'accent', message: 'Daily goal met!'};
  }
  const {icon, color, title} = ACHIEVEMENT_DETAILS[achievementId];
  return {icon, color, message: `New achievement: ${title}`};
}

/** Starts below the status bar, and passes touches to the header beneath it. */
const CelebrationBanner = ({celebration}) => {
  const colors = useColors();
  const {top} = useSafeAreaInsets();
  const {icon, color, message} = getAppearance(celebration);
  useAnnouncement(message);

  useEffect(() => {
    playResultHaptic(true);
  }, []);

  return (
    <View style={[styles.overlay, {top}]}>
      <Confetti />
      <Appear
        from="center"
        style={[styles.banner, {backgroundColor: colors[color]}]}>
        <Icon icon={icon} color="onPrimary" size={16} />
        <AppText
          variant="label"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
          {message}
        </AppText>
      </Appear>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  banner: {
    ...getTileShape(BANNER_HEIGHT / 2),
    height: BANNER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
});

export default CelebrationBanner;
