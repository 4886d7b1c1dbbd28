import { type Config, parseConfig } from './config';
import { createServer } from './createServer';

async function startServer(config: Config): Promise<void> {
  const server = await createServer(config, { getTimeMs: Date.now, logStream: process.stdout });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  await server.listen({ host: config.host, port: config.port });
}

const result = parseConfig(process.env);
if ('config' in result) {
  void startServer(result.config);
} else {
  console.error(`Invalid environment variables (see docs/backend.md):\n${result.errorMessage}`);
  process.exitCode = 1;
}
