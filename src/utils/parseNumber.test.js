import { formatJmd, formatUsd } from './format';
import { parseNumber } from './parseNumber';

test.each([
  ['45', 45],
  [' 3.2 ', 3.2],
  ['.5', 0.5],
  ['3.', 3],
  ['0', 0],
  ['1,250.50', 1250.5],
  ['1,250', 1250],
  ['1 250', 1250],
  ['1,000,000', 1000000],
  ['3,2', 3.2],
  ['3,25', 3.25],
  ['0,500', 0.5],
  ['$45', 45],
  ['US$ 45', 45],
  ['45 usd', 45],
  ['3.2 lbs', 3.2],
  ['20%', 20],
  ['４５', 45],
])('parses %j as %d', (text, expected) => {
  expect(parseNumber(text).value).toBe(expected);
});

test.each(['', '  ', undefined])('treats %j as blank, not as an error', (text) => {
  expect(parseNumber(text)).toEqual({ value: null });
});

test.each([
  ['-3', /negative/],
  ['$-3', /negative/],
  ['1.2.3', /commas/],
  ['1.250,50', /commas/],
  ['12,34,5', /commas/],
  ['1234,567', /commas/],
  ['3 2', /spaces/],
  ['ten', /digits/],
  ['1e3', /digits/],
  ['3 kg', /digits/],
  ['$', /digits/],
  ['9'.repeat(40), /too long/],
])('refuses %j and names the cause', (text, cause) => {
  expect(parseNumber(text)).toEqual({ value: null, error: expect.stringMatching(cause) });
});

test.each([
  ['us$45', 'US$'],
  ['45 JMD', 'J$'],
  ['$45', undefined],
])('reports the currency of %j as %s', (text, expected) => {
  expect(parseNumber(text).currency).toBe(expected);
});

test.each([0.05, 162.5, 2600, 1234567.89])('parses the formatted amount %d back', (amount) => {
  expect(parseNumber(formatJmd(amount)).value).toBe(amount);
  expect(parseNumber(formatUsd(amount)).value).toBe(amount);
});
