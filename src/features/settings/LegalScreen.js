import AppText from '../../components/AppText.js';
import BackHeader from '../../components/BackHeader.js';
import Card from '../../components/Card.js';
import Screen from '../../components/Screen.js';
import {LEGAL_DOCUMENTS} from './legalDocuments.js';

/** The route's documentId is "terms" or "privacy". */
const LegalScreen = ({route}) => {
  const {title, sections} = LEGAL_DOCUMENTS[route.params.documentId];
  return (
    <Screen header={<BackHeader title={title} />}>
      {sections.map(({heading, paragraphs}) => (
        <Card key={heading}>
          <AppText variant="subheading" role="heading">
            {heading}
          </AppText>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
};

export default LegalScreen;
