// Fails a release build whose API_URL is not a public https address.
// Gradle passes the value as --url; Xcode passes the env file that holds it as --file.
import { existsSync, readFileSync } from 'node:fs';
import { isIPv4 } from 'node:net';
import { parseArgs, parseEnv } from 'node:util';

const RESERVED_HOSTNAME =
  /(^|\.)(localhost|local|internal|test|invalid|example(\.(com|net|org))?)\.?$/;

function readApiUrl(envFilePath) {
  return existsSync(envFilePath) ? parseEnv(readFileSync(envFilePath, 'utf8')).API_URL : undefined;
}

function findValidationError(apiUrl) {
  if (!apiUrl) {
    return 'API_URL is not set';
  }
  if (!URL.canParse(apiUrl)) {
    return `API_URL "${apiUrl}" is not a URL`;
  }
  const { protocol, hostname } = new URL(apiUrl);
  if (protocol !== 'https:') {
    return `API_URL "${apiUrl}" does not use https`;
  }
  // A hostname without a dot is a single label or an IPv6 literal.
  if (!hostname.includes('.') || isIPv4(hostname) || RESERVED_HOSTNAME.test(hostname)) {
    return `API_URL "${apiUrl}" does not have a public domain name`;
  }
  return undefined;
}

const { values } = parseArgs({ options: { url: { type: 'string' }, file: { type: 'string' } } });
const validationError = findValidationError(values.file ? readApiUrl(values.file) : values.url);

if (validationError) {
  // Xcode lists lines that start with "error:" as build errors.
  console.error(
    `error: ${validationError}. For a release build, set API_URL in app/.env.release to the server's public https address.`,
  );
  process.exitCode = 1;
}
