import { expect, it } from 'vitest';
import { haveSameFirstName, isSameName } from '../../src/shared/personNames.js';

it.each([
  ['Omar Hassan', 'omar Ahmed Hassan', true],
  ['أحمد حسن', 'احمد علي', true],
  ['عبد الرحمن علي', 'عبدالرحمن علي', true],
  ['Abdel-Rahman Ali', 'Abd El Rahman Ali', true],
  ['Omar Hassan', 'Ali Hassan', false],
  ['عبد الرحمن علي', 'عبد الله علي', false],
  ['Abdel Rahman Ali', 'Abdel Aziz Ali', false],
  ['Nour El Din Ali', 'Nour Ali', false],
])('haveSameFirstName(%s, %s) is %s', (name, otherName, expected) => {
  expect(haveSameFirstName(name, otherName)).toBe(expected);
});

it.each([
  ['Omar Hassan', 'Omar Ahmed Hassan', true],
  ['Omar Abdel Aziz', 'omar abdelaziz', true],
  ['Omar Hassan', 'Omar Saleh', false],
  ['Omar Ahmed Hassan', 'Ahmed Hassan', false],
])('isSameName(%s, %s) is %s', (name, otherName, expected) => {
  expect(isSameName(name, otherName)).toBe(expected);
});
