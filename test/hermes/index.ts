import './installPhoneGlobals';
import { FORMATTING_CASES, PLURAL_CASES } from './localeSuite';
import type { TestCase } from './testCase';
import { URL_CASES, WEB_PLATFORM_CASES } from './urlSuite';
import { VALIDATION_CASES } from './validationSuite';

declare function print(text: string): void;

async function findFailure({ name, computeValue, expectedValue }: TestCase) {
  try {
    const actualJson = JSON.stringify(await computeValue());
    const expectedJson = JSON.stringify(expectedValue);
    return actualJson === expectedJson
      ? null
      : `${name}: expected ${expectedJson}, got ${actualJson}`;
  } catch (error) {
    return `${name}: threw ${String(error)}`;
  }
}

async function runSuite([name, testCases]: [string, TestCase[]]) {
  const failures = (await Promise.all(testCases.map(findFailure))).filter(Boolean);
  return { name, caseCount: testCases.length, failures };
}

const SUITES = {
  URLs: URL_CASES,
  'web-platform-tests hostnames': WEB_PLATFORM_CASES,
  validation: VALIDATION_CASES,
  'formatting (Intl is a stand-in)': FORMATTING_CASES,
  plurals: PLURAL_CASES,
};

// scripts/testHermes.ts reads this report, because the CLI's exit code ignores asynchronous errors.
void Promise.all(Object.entries(SUITES).map(runSuite)).then(report =>
  print(JSON.stringify(report)),
);
