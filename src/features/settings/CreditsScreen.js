import {View} from 'react-native';
import contentCredits from '../../../content/credits.json';
import AppText from '../../components/AppText.js';
import BackHeader from '../../components/BackHeader.js';
import Card from '../../components/Card.js';
import Screen from '../../components/Screen.js';

const INTERFACE_CREDITS = [
  {
    name: 'Nunito',
    usage: 'The main font',
    license:
      'SIL Open Font License 1.1. Copyright 2014 The Nunito Project Authors',
  },
  {
    name: 'Inter',
    usage: 'The pronunciation font',
    license:
      'SIL Open Font License 1.1. Copyright 2020 The Inter Project Authors',
  },
  {
    name: 'Lucide',
    usage: 'Icons',
    license: 'ISC. Copyright Lucide Icons and Contributors',
  },
];

const CREDITS_BY_HEADING = {
  'Audio and pronunciation': contentCredits,
  'Fonts and icons': INTERFACE_CREDITS,
};

const CreditsScreen = () => (
  <Screen header={<BackHeader title="Credits" />}>
    <Card>
      <AppText variant="heading" role="heading">
        How the course was made
      </AppText>
      <AppText>
        An AI model wrote the lessons. The audio is synthesized: the voices come
        from a computer.
      </AppText>
    </Card>
    {Object.entries(CREDITS_BY_HEADING).map(([heading, credits]) => (
      <Card key={heading}>
        <AppText variant="heading" role="heading">
          {heading}
        </AppText>
        {credits.map(({name, usage, license}) => (
          <View key={name}>
            <AppText variant="bodyBold">{name}</AppText>
            <AppText>{usage}</AppText>
            <AppText variant="caption">{license}</AppText>
          </View>
        ))}
      </Card>
    ))}
  </Screen>
);

export default CreditsScreen;
