import {memo} from 'react';
import SpokenLine from './SpokenLine.js';

const KeyPhraseList = ({keyPhrases}) =>
  keyPhrases.map(({purpose, clip}) => (
    <SpokenLine key={clip.id} caption={purpose} clip={clip} />
  ));

export default memo(KeyPhraseList);
