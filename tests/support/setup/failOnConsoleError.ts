import { format } from 'node:util';

// A test that expects an error replaces this handler with `jest.spyOn(console, 'error')`.
const messages: string[] = [];

beforeEach(() => {
  console.error = (...values) => messages.push(format(...values));
});

afterEach(() => {
  const unexpectedMessages = new Set(messages.splice(0));
  if (unexpectedMessages.size > 0) {
    throw new Error(`Unexpected console.error:\n${[...unexpectedMessages].join('\n\n')}`);
  }
});
