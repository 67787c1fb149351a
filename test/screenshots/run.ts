import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchBrowser } from '../browser/support/launchBrowser';
import { startPreviewServer } from '../browser/support/previewServer';
import { captureScenario } from './captureScenario';
import type { Scenario } from './scenario';
import { selectVariants } from './variants';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

function selectScenarioNames(requestedNames: string[]) {
  const availableNames = readdirSync(SCENARIO_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => path.basename(fileName, '.ts'));
  const unknownName = requestedNames.find((name) => !availableNames.includes(name));
  if (unknownName) {
    throw new Error(`Unknown scenario ${unknownName}; expected ${availableNames.join(', ')}`);
  }
  return requestedNames.length > 0 ? requestedNames : availableNames;
}

async function loadScenario(name: string): Promise<Scenario> {
  const { runScenario } = await import(path.join(SCENARIO_DIRECTORY, `${name}.ts`));
  if (!runScenario) throw new Error(`scenarios/${name}.ts does not export runScenario`);
  return runScenario;
}

async function captureScreenshots() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', multiple: true, default: [] } },
  });
  const scenarioNames = selectScenarioNames(positionals);
  const variants = selectVariants(values.variant.flatMap((filters) => filters.split(',')));

  const server = await startPreviewServer();
  const browser = await launchBrowser();
  try {
    for (const scenarioName of scenarioNames) {
      const runScenario = await loadScenario(scenarioName);
      for (const variant of variants) {
        const outputDirectory = path.join(OUTPUT_DIRECTORY, scenarioName, variant.name);
        const { screenshotCount, failures } = await captureScenario({
          browser,
          previewUrl: server.url,
          runScenario,
          variant,
          outputDirectory,
        });
        const status = failures.length > 0 ? 'FAIL' : 'ok';
        console.log(`${status} ${path.relative('.', outputDirectory)}.png (${screenshotCount})`);
        failures.forEach((failure) => console.error(failure));
        if (failures.length > 0) process.exitCode = 1;
      }
    }
  } finally {
    await browser.close();
    await server.stop();
  }
}

captureScreenshots().catch((error) => {
  console.error(error);
  process.exit(1);
});
