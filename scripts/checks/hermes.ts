import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { exportArgs, runExpo } from '../expo';

const FOLDER = '.cache/phones';
const PLATFORMS = ['android', 'ios'];
const BYTECODE_MAGIC = 'c61fbc03c103191f';

// The Hermes compiler has no build for Linux on Arm, so there the bundles stay JavaScript.
const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

runExpo('.', [...exportArgs(PLATFORMS, FOLDER), ...(hasCompiler ? [] : ['--no-bytecode'])]);

const { fileMetadata } = JSON.parse(readFileSync(path.join(FOLDER, 'metadata.json'), 'utf8'));
for (const platform of PLATFORMS) {
  const bundle = readFileSync(path.join(FOLDER, fileMetadata[platform].bundle));
  const isBytecode = bundle.toString('hex', 0, 8) === BYTECODE_MAGIC;
  assert.equal(isBytecode, hasCompiler, `The ${platform} bundle is not Hermes bytecode.`);
}
