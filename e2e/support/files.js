import fs from 'node:fs';
import path from 'node:path';

const PDF_BODY = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792]>> endobj
`;
const PDF_TRAILER = '\ntrailer <</Root 1 0 R>>\n%%EOF\n';

/** Builds a PDF of one blank page, padded to `sizeBytes`. */
export function buildPdf({ name = 'invoice.pdf', sizeBytes = 1024 } = {}) {
  const content = PDF_BODY.padEnd(sizeBytes - PDF_TRAILER.length) + PDF_TRAILER;
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(content) };
}

export function buildPhoto({ name = 'photo.png' } = {}) {
  const buffer = fs.readFileSync(path.join(__dirname, '../../assets/icon.png'));
  return { name, mimeType: 'image/png', buffer };
}
