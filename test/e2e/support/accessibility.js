import axe from 'axe-core';

const SERIOUS_IMPACTS = ['serious', 'critical'];

// The copy guide loses contrast on purpose, and is hidden from screen readers then.
const FADED_GUIDE_SELECTOR = '[data-testid="copy-guide"][aria-hidden="true"]';

/** Returns one line per element that has a serious or critical axe-core violation. */
export async function findSeriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) {
    await page.evaluate(axe.source);
  }
  const {violations} = await page.evaluate(
    exclude => globalThis.axe.run({exclude}, {resultTypes: ['violations']}),
    FADED_GUIDE_SELECTOR,
  );
  return violations
    .filter(violation => SERIOUS_IMPACTS.includes(violation.impact))
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
}
