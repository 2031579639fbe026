import axe from 'axe-core';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Returns one line per element that has a serious or critical axe-core violation. */
export async function findSeriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) {
    await page.evaluate(axe.source);
  }
  const {violations} = await page.evaluate(() =>
    globalThis.axe.run({resultTypes: ['violations']}),
  );
  return violations
    .filter(violation => SERIOUS_IMPACTS.includes(violation.impact))
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
}
