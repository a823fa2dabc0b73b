/** Checks the output of `expo export --source-maps`: no development code, real billing and size limits. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;
const BYTES_PER_MEGABYTE = 1_000_000;
const BYTECODE_LIMIT_MB = 6;
const ASSETS_LIMIT_MB = 7;
// Source maps list each module by its path from the project root, with a leading slash.
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test)\//;
const BILLING_MODULE_PATH = '/src/services/billing/deviceBilling.ts';

const platformFilesSchema = z.object({
  bundle: z.string().endsWith('.hbc'),
  assets: z.array(z.object({ path: z.string() })),
});
const metadataSchema = z.object({ fileMetadata: z.record(z.enum(PLATFORMS), platformFilesSchema) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function getTotalMegabytes(relativePaths: string[]): number {
  const sizes = [...new Set(relativePaths)].map(
    (relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size,
  );
  return sizes.reduce((total, size) => total + size, 0) / BYTES_PER_MEGABYTE;
}

function findModuleErrors(bundlePath: string): string[] {
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  const errors = sources
    .filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source))
    .map((source) => `bundle contains the development module ${source}`);
  return sources.includes(BILLING_MODULE_PATH) ? errors : [...errors, `bundle lacks ${BILLING_MODULE_PATH}`];
}

function findSizeErrors(name: string, sizeMb: number, limitMb: number): string[] {
  return sizeMb < limitMb ? [] : [`${name} size is ${sizeMb.toFixed(2)} MB; expected under ${limitMb} MB`];
}

const { fileMetadata } = metadataSchema.parse(readJson('metadata.json'));

for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  const bytecodeMb = getTotalMegabytes([bundle]);
  const assetsMb = getTotalMegabytes(assets.map((asset) => asset.path));
  process.stdout.write(
    `${platform}: bytecode ${bytecodeMb.toFixed(2)} MB, assets ${assetsMb.toFixed(2)} MB\n`,
  );

  const errors = [
    ...findModuleErrors(bundle),
    ...findSizeErrors('bytecode', bytecodeMb, BYTECODE_LIMIT_MB),
    ...findSizeErrors('total asset', assetsMb, ASSETS_LIMIT_MB),
  ];
  for (const error of errors) {
    process.stderr.write(`${platform}: ${error}\n`);
    process.exitCode = 1;
  }
}
