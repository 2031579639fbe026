import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button.js';
import Row from '../../components/Row.js';
import {ROUTES} from '../../config/routeNames.js';
import {spacing} from '../../theme/index.js';

const LegalLinks = () => {
  const navigation = useNavigation();
  const openDocument = documentId =>
    navigation.navigate(ROUTES.legal, {documentId});
  return (
    <Row style={styles.links}>
      <Button
        variant="link"
        label="Terms"
        onPress={() => openDocument('terms')}
      />
      <Button
        variant="link"
        label="Privacy"
        onPress={() => openDocument('privacy')}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  links: {justifyContent: 'center', marginVertical: -spacing.md},
});

export default LegalLinks;
