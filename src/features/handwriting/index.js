export {useWritingForm} from './useWritingForm.js';
export {default as WritingCard} from './WritingCard.js';
export {default as WritingField} from './WritingField.js';
