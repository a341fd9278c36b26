// A warning or an error in the console fails an app test.
import {format} from 'node:util';

let output = [];
let areWarningsAllowed = false;

export function captureConsoleOutput() {
  output = [];
  areWarningsAllowed = false;
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      output.push({level, text: format(...values)});
    });
  }
}

// For a test that injects a failure, which the app reports as a warning.
export function allowWarnings() {
  areWarningsAllowed = true;
}

export function assertNoConsoleOutput() {
  const unexpectedOutput = output.filter(
    ({level}) => level === 'error' || !areWarningsAllowed,
  );
  if (unexpectedOutput.length > 0) {
    throw new Error(`Unexpected console output: ${unexpectedOutput[0].text}`);
  }
}
