const { format } = require("node:util");

// Sync runs on real timers and updates screens between a test's steps, as it does on a phone.
const EXPECTED = /not wrapped in act|not configured to support act/;

let errors;

beforeEach(() => {
  errors = [];
  jest.spyOn(console, "error").mockImplementation((...args) => {
    const message = format(...args);
    if (!EXPECTED.test(message)) errors.push(message);
  });
});

afterEach(() => {
  if (errors.length > 0) throw new Error(`Errors were logged:\n${errors.join("\n")}`);
});
