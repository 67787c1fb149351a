import type { Printer, TemporaryFiles } from '@/services/appServices';

/** Writes the HTML itself in place of a PDF. */
export class FakePrinter implements Printer {
  readonly printedDocuments: { html: string; fileName: string }[] = [];

  constructor(private readonly temporaryFiles: TemporaryFiles) {}

  async createPdf(html: string, fileName: string): Promise<string> {
    const writer = await this.temporaryFiles.createFile(fileName);
    await writer.append(new TextEncoder().encode(html));
    await writer.close();
    this.printedDocuments.push({ html, fileName });
    return writer.uri;
  }
}
