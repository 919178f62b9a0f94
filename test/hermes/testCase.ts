export interface TestCase {
  name: string;
  computeValue(): unknown;
  /** Compared by its JSON. */
  expectedValue: unknown;
}

export function createTestCases<Input>(
  subject: string,
  computeValue: (input: Input) => unknown,
  rows: [input: Input, expectedValue: unknown][],
): TestCase[] {
  return rows.map(([input, expectedValue]) => ({
    name: `${subject}(${JSON.stringify(input)})`,
    computeValue: () => computeValue(input),
    expectedValue,
  }));
}
