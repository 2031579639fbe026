import {format} from 'node:util';

// A test that expects an error replaces this spy's implementation.
let errorMessages;

beforeEach(() => {
  errorMessages = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...values) => errorMessages.push(format(...values)));
});

afterEach(() => {
  if (errorMessages.length > 0) {
    throw new Error(`console.error was called:\n${errorMessages.join('\n')}`);
  }
});
