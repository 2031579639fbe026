import {fireEvent, render, screen} from '@testing-library/react-native';
import TextField from './TextField.js';

const LABEL = 'Your answer';
const MAX_LENGTH = 10;
const OVERSIZED_VALUE = 'a'.repeat(MAX_LENGTH + 5);
const LIMIT_MESSAGE = 'That is too long. Use 10 characters or fewer.';

function renderOversizedField() {
  const onChangeText = jest.fn();
  render(
    <TextField
      label={LABEL}
      value={OVERSIZED_VALUE}
      maxLength={MAX_LENGTH}
      onChangeText={onChangeText}
    />,
  );
  return {onChangeText};
}

test('a value past maxLength can be shortened by one character', () => {
  const {onChangeText} = renderOversizedField();
  const shorterText = OVERSIZED_VALUE.slice(0, -1);

  fireEvent.changeText(screen.getByLabelText(LABEL), shorterText);

  expect(onChangeText).toHaveBeenCalledWith(shorterText);
  expect(screen.queryByText(LIMIT_MESSAGE)).toBeNull();
});

test('a value past maxLength cannot be made longer', () => {
  const {onChangeText} = renderOversizedField();

  fireEvent.changeText(screen.getByLabelText(LABEL), `${OVERSIZED_VALUE}a`);

  expect(onChangeText).not.toHaveBeenCalled();
  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
});
