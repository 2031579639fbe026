import {parseWordList} from '../text/wordLists.js';
import {
  findRangeEndIndex,
  getAmountReadings,
  getPairReadings,
} from './numberReadings.js';
import {isNumber} from './numberWords.js';
import {parseCardinals} from './parseCardinals.js';
import {parseSimpleNumber} from './parseNumberParts.js';
import {createKey, createPhraseReadings, createReading} from './readings.js';
import {hasText, skipOptional} from './tokens.js';

const CURRENCIES = [
  ['$ usd', 'dollar dollars buck bucks us_dollar us_dollars', 'cent cents ¢ c'],
  ['€ eur', 'euro euros', 'cent cents c'],
  ['£ gbp', 'pound pounds quid', 'pence penny p'],
  ['¥ jpy', 'yen yuan', ''],
  ['₹ inr', 'rupee rupees', 'paise'],
].map(lists => {
  const [symbols, names, minorNames] = lists.map(parseWordList);
  return {symbols, names, minorNames};
});

const indexCurrencies = property =>
  new Map(
    CURRENCIES.flatMap(currency =>
      currency[property].map(text => [text, currency]),
    ),
  );

const CURRENCIES_BY_SYMBOL = indexCurrencies('symbols');
const CURRENCIES_BY_NAME = indexCurrencies('names');

export function isCurrencySymbol(token) {
  return CURRENCIES_BY_SYMBOL.has(token?.text);
}

export function isCurrencyName(token) {
  return CURRENCIES_BY_NAME.has(token?.text);
}

const createMoneyReading = (endIndex, currency, value) =>
  createReading(endIndex, createKey('money', currency.symbols[0], value));

function appendCurrencyNames(amounts, currency) {
  return amounts.flatMap(({keys, endIndex}) =>
    createPhraseReadings(endIndex, currency.names).map(name =>
      createReading(endIndex, ...keys, ...name.keys),
    ),
  );
}

/** Reads the amount that ends at endIndex, alone and with the cents after it. */
function getTotalReadings(tokens, {value, endIndex}, currency) {
  if (!Number.isInteger(value)) {
    return [createMoneyReading(endIndex, currency, value)];
  }
  const centsIndex = skipOptional(tokens, endIndex, 'and');
  return parseSimpleNumber(tokens, centsIndex)
    .filter(cents => Number.isInteger(cents.value) && cents.value < 100)
    .flatMap(cents => {
      const totalEndIndex = skipOptional(
        tokens,
        cents.endIndex,
        ...currency.minorNames,
      );
      // "Five dollars and ten" needs "cents" to be one amount.
      return centsIndex === endIndex || totalEndIndex > cents.endIndex
        ? [
            createMoneyReading(
              totalEndIndex,
              currency,
              value + cents.value / 100,
            ),
          ]
        : [];
    });
}

/** Reads "$10-15" and "$10 to $15" as "ten to fifteen dollars". */
function getRangeReadings(tokens, lowerBound, currency) {
  const rangeEndIndex = findRangeEndIndex(tokens, lowerBound.endIndex);
  if (rangeEndIndex === undefined) {
    return [];
  }
  const connectors =
    rangeEndIndex > lowerBound.endIndex
      ? [tokens[lowerBound.endIndex].text]
      : ['to', 'and'];
  const upperBounds = getAmountReadings(
    tokens,
    skipOptional(tokens, rangeEndIndex, ...currency.symbols),
  );
  return appendCurrencyNames(upperBounds, currency).flatMap(
    ({keys, endIndex}) =>
      connectors.map(connector =>
        createReading(endIndex, ...lowerBound.keys, connector, ...keys),
      ),
  );
}

/** Reads the numeral of "$149.99" as "one forty-nine ninety-nine". */
function getLongPriceReadings(tokens, index) {
  const [, whole, cents] =
    tokens[index]?.text.replaceAll(',', '').match(/^(\d{3,})\.(?!00)(\d\d)$/) ??
    [];
  if (!whole) {
    return [];
  }
  const centsKey = createKey(cents[0] === '0' ? 'digits' : 'number', cents);
  return ['number', 'digits'].map(kind =>
    createReading(index + 1, createKey(kind, whole), centsKey),
  );
}

/** Reads the numeral of "$1,299" as "twelve ninety-nine". */
function getFourDigitPriceReadings(tokens, index) {
  const text = tokens[index]?.text ?? '';
  return /^\d,\d{3}$/.test(text)
    ? [createReading(index + 1, createKey('digits', text.replace(',', '')))]
    : [];
}

function getSymbolFirstReadings(tokens, index, currency) {
  const amounts = [
    ...getAmountReadings(tokens, index + 1),
    ...getFourDigitPriceReadings(tokens, index + 1),
  ];
  return [
    ...createPhraseReadings(index + 1, currency.names),
    ...appendCurrencyNames(amounts, currency),
    ...getPairReadings(tokens, index + 1),
    ...getLongPriceReadings(tokens, index + 1),
    ...amounts.flatMap(amount => getRangeReadings(tokens, amount, currency)),
    ...parseCardinals(tokens, index + 1).flatMap(amount =>
      getTotalReadings(tokens, amount, currency),
    ),
  ];
}

function getAmountFirstReadings(tokens, {value, endIndex}) {
  const unit = tokens[endIndex]?.text;
  const currency =
    CURRENCIES_BY_NAME.get(unit) ?? CURRENCIES_BY_SYMBOL.get(unit);
  if (currency) {
    return getTotalReadings(tokens, {value, endIndex: endIndex + 1}, currency);
  }
  return CURRENCIES.filter(
    ({minorNames}) => value < 100 && minorNames.includes(unit),
  ).map(minorCurrency =>
    createMoneyReading(endIndex + 1, minorCurrency, value / 100),
  );
}

export function getMoneyReadings(tokens, index) {
  const token = tokens[index];
  if (isCurrencySymbol(token)) {
    return getSymbolFirstReadings(
      tokens,
      index,
      CURRENCIES_BY_SYMBOL.get(token.text),
    );
  }
  if (hasText(token, 'a') && isCurrencyName(tokens[index + 1])) {
    return [
      createReading(index + 1, createKey('number', 1)),
      ...getAmountFirstReadings(tokens, {value: 1, endIndex: index + 1}),
    ];
  }
  return isNumber(token) || hasText(token, 'a')
    ? parseCardinals(tokens, index).flatMap(amount =>
        getAmountFirstReadings(tokens, amount),
      )
    : [];
}
