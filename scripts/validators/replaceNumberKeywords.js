import {_} from 'ajv';

const FAILURE_CONDITIONS = {
  minimum: (value, limit) => _`${value} < ${limit}`,
  exclusiveMinimum: (value, limit) => _`${value} <= ${limit}`,
  maximum: (value, limit) => _`${value} > ${limit}`,
  isInteger: value => _`${value} % 1 !== 0`,
};

/** Ajv's own number checks each call isNaN as well, and JSON has no NaN. */
export function replaceNumberKeywords(ajv) {
  for (const [keyword, getCondition] of Object.entries(FAILURE_CONDITIONS)) {
    ajv.removeKeyword(keyword).addKeyword({
      keyword,
      type: 'number',
      code: context => context.fail(getCondition(context.data, context.schema)),
    });
  }
}
