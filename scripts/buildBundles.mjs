// Builds the release bundle of each platform and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';

const MAX_BYTECODE_BYTES = 5_000_000;
const OUTPUT_DIRECTORY = 'output/bundles';
const COMPILER_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const compilerPath = `node_modules/hermes-compiler/hermesc/${COMPILER_DIRECTORIES[process.platform]}/hermesc`;

function runCommand(executable, commandArguments) {
  execFileSync(executable, commandArguments, { stdio: 'inherit' });
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  runCommand(compilerPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const byteCount = statSync(bytecodePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
  if (byteCount >= MAX_BYTECODE_BYTES) {
    throw new Error(
      `Expected fewer than ${MAX_BYTECODE_BYTES} bytes in ${bytecodePath}, received ${byteCount}`,
    );
  }
}
