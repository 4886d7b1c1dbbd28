import { readFileSync } from 'node:fs';
import { findPublisherConfigErrors } from './findPublisherConfigErrors';

// The release builds of Xcode and Gradle run this script.
const configPath = process.argv[2] ?? 'publisher.json';
const errors = findPublisherConfigErrors(JSON.parse(readFileSync(configPath, 'utf8')));

// Xcode lists lines that start with "error:" as build errors.
for (const error of errors) console.error(`error: ${configPath}: ${error}`);
if (errors.length > 0) process.exitCode = 1;
