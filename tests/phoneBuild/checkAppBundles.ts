import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { assertProductionBundle, type BundledModule } from './assertProductionBundle';
import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_MB = 8;
const BYTES_PER_MB = 1_000_000;
/** The forecast grid reader is licensed under the GPL, and must stay on the server. */
const GPL_PACKAGE_SCOPE = '@openmeteo/';
/** The Hermes compiler has no build for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const metadataSchema = z.object({ fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })) });
const sourceMapSchema = z.object({ sources: z.array(z.string()), sourcesContent: z.array(z.string().nullable()) });

function readModules(sourceMapFile: string): BundledModule[] {
  const { sources, sourcesContent } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapFile, 'utf8')));
  return sources.map((sourcePath, index) => ({
    path: sourcePath.replace(/^\//, ''),
    source: sourcesContent[index] ?? '',
  }));
}

function checkBytecodeSize(platform: string, bundleFile: string): void {
  if (!HAS_HERMES_COMPILER) {
    console.log(`${platform}: bytecode size not measured, because Hermes has no compiler for linux-${process.arch}`);
    return;
  }
  const sizeMb = statSync(bundleFile).size / BYTES_PER_MB;
  const summary = `${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode, budget ${MAX_BYTECODE_MB} MB`;
  assert.ok(sizeMb <= MAX_BYTECODE_MB, summary);
  console.log(summary);
}

export function checkAppBundles(outputDirectory: string): void {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const bytecodeArgs = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  runExpo(['export', ...platformArgs, ...bytecodeArgs, '--source-maps', '--output-dir', outputDirectory]);
  const metadata = metadataSchema.parse(JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8')));

  for (const platform of PLATFORMS) {
    const bundleFile = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
    const modules = readModules(`${bundleFile}.map`);
    assertProductionBundle(platform, modules);
    assert.ok(
      modules.every((module) => !module.path.includes(GPL_PACKAGE_SCOPE)),
      `The ${platform} bundle must not hold a module of ${GPL_PACKAGE_SCOPE}`,
    );
    checkBytecodeSize(platform, bundleFile);
  }
}
