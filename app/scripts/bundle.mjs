// Builds the release bundle of each platform into dist/ and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 6_000_000;
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const appDirectory = path.dirname(import.meta.dirname);
const repositoryDirectory = path.dirname(appDirectory);
const reactNativeDirectory = resolvePackageDirectory('react-native', appDirectory);
// Resolved from react-native, so that the bytecode version matches its Hermes runtime.
const compilerDirectory = resolvePackageDirectory('hermes-compiler', reactNativeDirectory);

function resolvePackageDirectory(packageName, dependentDirectory) {
  const require = createRequire(path.join(dependentDirectory, 'package.json'));
  return path.dirname(require.resolve(`${packageName}/package.json`));
}

function runCommand(executable, args) {
  execFileSync(executable, args, { cwd: appDirectory, stdio: ['ignore', 'ignore', 'inherit'] });
}

function buildBundle(platform) {
  const outputDirectory = path.join(appDirectory, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  // The flags of both commands are those of the Gradle and Xcode release builds.
  runCommand(process.execPath, [
    path.join(reactNativeDirectory, 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(path.join(compilerDirectory, 'hermesc', HERMESC_BY_HOST[process.platform]), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  return {
    byteCount: statSync(bytecodePath).size,
    modulePaths: JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources,
  };
}

function isDevOrTestModule(modulePath) {
  const segments = path.relative(repositoryDirectory, modulePath).split(path.sep);
  if (segments.includes('node_modules')) {
    return false;
  }
  return segments.includes('dev') || segments.includes('test') || /\.test\.\w+$/.test(modulePath);
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function reportFailure(message) {
  console.error(`error: ${message}`);
  process.exitCode = 1;
}

for (const platform of PLATFORMS) {
  const { byteCount, modulePaths } = buildBundle(platform);
  console.log(
    `${platform}: ${formatMegabytes(byteCount)} of Hermes bytecode, ${modulePaths.length} modules`,
  );

  if (byteCount > MAX_BYTECODE_BYTES) {
    reportFailure(`the ${platform} bundle exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
  }
  for (const modulePath of modulePaths.filter(isDevOrTestModule)) {
    reportFailure(`the ${platform} bundle contains the dev or test module ${modulePath}`);
  }
}
