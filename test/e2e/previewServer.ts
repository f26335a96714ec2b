import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';

const CONTENT_TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.wasm': 'application/wasm',
};

/** Exports the preview and serves it on a free loopback port. */
export async function startPreviewServer() {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'quizleaf-preview-'));
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: join(__dirname, '../../dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url, 'http://localhost');
    const filePath = join(outputDirectory, pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[extname(filePath)] ?? 'application/octet-stream';
    readFile(filePath).then(
      (body) => response.writeHead(200, { 'Content-Type': contentType }).end(body),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    stopServer() {
      server.close();
      rmSync(outputDirectory, { recursive: true });
    },
  };
}
