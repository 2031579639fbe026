// Compiles the schemas of the stored records, so that a launch loads no schema library.
import fs from 'node:fs';
import {
  VALIDATORS_FILE,
  renderValidators,
} from './validators/renderValidators.js';

fs.writeFileSync(
  new URL(`../${VALIDATORS_FILE}`, import.meta.url),
  renderValidators(),
);
