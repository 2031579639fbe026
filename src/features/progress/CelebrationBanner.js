import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Appear from '../../components/Appear.js';
import AppText from '../../components/AppText.js';
import Confetti from '../../components/Confetti.js';
import IconTile from '../../components/IconTile.js';
import {useAnnouncement} from '../../components/useAnnouncement.js';
import {playResultHaptic} from '../../services/haptics.js';
import {
  contentColumn,
  createStylesHook,
  radii,
  spacing,
} from '../../theme/index.js';
import {ACHIEVEMENT_DETAILS} from './achievementDetails.js';

// A taller banner would cover the screen's content as well as its header.
const MAX_FONT_SCALE = 1.3;

function getAppearance({achievementId}) {
  if (!achievementId) {
    return {icon: 'target', color: 'accent', message: 'Daily goal met!'};
  }
  const {icon, color, title} = ACHIEVEMENT_DETAILS[achievementId];
  return {icon, color, message: `New achievement: ${title}`};
}

/** Floats over the header, and passes touches to the controls beneath it. */
const CelebrationBanner = ({celebration}) => {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const {icon, color, message} = getAppearance(celebration);
  useAnnouncement(message);

  useEffect(() => {
    playResultHaptic(true);
  }, []);

  return (
    <View style={[styles.overlay, {top}]}>
      <Confetti />
      <Appear from="center" style={styles.banner}>
        <IconTile icon={icon} color={color} size={40} />
        <AppText
          variant="bodyBold"
          color="onSelected"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {message}
        </AppText>
      </Appear>
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    overlay: {
      ...contentColumn,
      position: 'absolute',
      paddingHorizontal: spacing.sm,
      paddingTop: spacing.xs,
      pointerEvents: 'none',
    },
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      // The border separates the banner from a dark card beneath it.
      borderWidth: 2,
      borderColor: colors.accent,
      borderRadius: radii.listItem,
      backgroundColor: colors.selected,
      boxShadow: `0 6px 18px ${colors.shadow}`,
    },
  }),
);

export default CelebrationBanner;
