import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import Row from './Row.js';

/** A header that leaves the screen, as "Close" or "Back"; children follow the title. */
const BackHeader = ({title, isClose, children}) => {
  const navigation = useNavigation();

  return (
    <Row isSpread>
      <IconButton
        icon={isClose ? 'x' : 'arrow-left'}
        label={isClose ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      {title && (
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  title: {flex: 1},
});

export default BackHeader;
