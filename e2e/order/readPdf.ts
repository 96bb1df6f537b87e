import { writeFile } from 'node:fs/promises';

import { test } from '@playwright/test';

import { captureOutput } from '../../scripts/support/processes';
import { buildPythonCommand } from '../../scripts/support/python';

const READ_PDF_SCRIPT = `
import json, sys, pypdf
pages = pypdf.PdfReader(sys.argv[1]).pages
text = " ".join(page.extract_text() for page in pages)
print(json.dumps({"text": text, "imageCount": sum(len(page.images) for page in pages)}))
`;

/** Parses a PDF with pypdf, which the server's tests already depend on. */
export async function readPdf(base64: string): Promise<{ text: string; imageCount: number }> {
  const pdfPath = test.info().outputPath('order.pdf');
  await writeFile(pdfPath, base64, 'base64');
  const command = buildPythonCommand('python', ['-c', READ_PDF_SCRIPT, pdfPath]);
  return JSON.parse(await captureOutput(command));
}
