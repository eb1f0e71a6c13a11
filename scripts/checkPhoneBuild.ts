// Runs every step of the Android and iOS release builds that needs no native SDK.
import {execFileSync} from 'node:child_process';
import {existsSync, mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {runScript} from '../dev/scripts/runScript';
import {dependencies} from '../package.json';
import {findDevelopmentContent} from './findDevelopmentContent';

const PLATFORMS = ['android', 'ios'] as const;
type PlatformName = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  project: Record<PlatformName, unknown>;
  dependencies: Record<string, {platforms: Record<PlatformName, unknown>}>;
}

interface IndexSourceMap {
  sections: {map: {sources: string[]}}[];
}

const OUTPUT_DIRECTORY = '.local/phone';
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: 'pipe',
  });
}

function runReactNative(command: string, options: Record<string, string> = {}) {
  return runCommand('node_modules/.bin/react-native', [
    command,
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  ]);
}

function checkAutolinking() {
  const config: AutolinkingConfig = JSON.parse(runReactNative('config'));
  const nativePackages = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  for (const platform of PLATFORMS) {
    if (!config.project[platform]) {
      throw new Error(`react-native config found no ${platform} project`);
    }
    const unlinkedPackages = nativePackages.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinkedPackages.length > 0) {
      throw new Error(
        `Not linked on ${platform}: ${unlinkedPackages.join(', ')}`,
      );
    }
  }
  console.log(
    `${nativePackages.length} native packages are linked on both platforms`,
  );
}

function checkCodegen(platform: PlatformName) {
  runReactNative('codegen', {
    platform,
    outputPath: `${OUTPUT_DIRECTORY}/${platform}/codegen`,
  });
  console.log(`${platform}: codegen succeeded`);
}

function checkBundle(platform: PlatformName) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNative('bundle', {
    platform,
    dev: 'false',
    // The native builds do not minify a bundle that Hermes compiles.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
  });

  const sourceMap: IndexSourceMap = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const modulePaths = sourceMap.sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative('.', source));
  const findings = findDevelopmentContent(
    readFileSync(bundlePath, 'utf8'),
    modulePaths,
  );
  if (findings.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains:\n${findings.join('\n')}`,
    );
  }

  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  );
  const sizeMegabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${modulePaths.length} modules compile to ${sizeMegabytes} MB of Hermes bytecode`,
  );
}

runScript(async () => {
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  checkAutolinking();
  for (const platform of PLATFORMS) {
    mkdirSync(`${OUTPUT_DIRECTORY}/${platform}`, {recursive: true});
    checkCodegen(platform);
    checkBundle(platform);
  }
});
