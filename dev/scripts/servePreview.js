// Serves the exported preview on the port in the first argument. `expo serve` cannot be limited to
// the loopback interface.
const fs = require('node:fs/promises');
const http = require('node:http');
const path = require('node:path');

const HOST = '127.0.0.1';
const EXPORT_DIRECTORY = path.join(__dirname, '../dist');
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

async function serveFile(request, response) {
  try {
    // Parsing resolves dot segments, so `pathname` cannot leave EXPORT_DIRECTORY.
    const { pathname } = new URL(request.url, `http://${HOST}`);
    const filePath = path.join(EXPORT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    const content = await fs.readFile(filePath);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.writeHead(200, { 'Content-Type': contentType }).end(content);
  } catch {
    response.writeHead(404).end();
  }
}

http.createServer(serveFile).listen(Number(process.argv[2]), HOST);
