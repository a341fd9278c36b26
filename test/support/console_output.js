// A warning or an error in the console fails an app test.
import {format} from 'node:util';

let output = [];
let areWarningsExpected = false;

export function captureConsoleOutput() {
  output = [];
  areWarningsExpected = false;
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      output.push({level, text: format(...values)});
    });
  }
}

// For a test that injects a failure, which the app reports as a warning.
export function expectWarnings() {
  areWarningsExpected = true;
}

export function assertNoConsoleOutput() {
  const unexpectedOutput = output.filter(
    ({level}) => level === 'error' || !areWarningsExpected,
  );
  if (unexpectedOutput.length > 0) {
    throw new Error(`Unexpected console output: ${unexpectedOutput[0].text}`);
  }
}
