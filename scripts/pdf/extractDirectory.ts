// Writes OUTPUT_DIRECTORY/NAME.txt (the reading flow) or NAME.outcome for each INPUT_DIRECTORY/NAME.pdf.
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { extractPdf, openReadingText, readFlowParagraphs } from './extractPdf';
import { createInProcessEngine } from './inProcessEngine';

const OUTCOME_NAMES = {
  noText: 'no_text',
  passwordRequired: 'password_required',
  corrupt: 'corrupt',
  tooManyPages: 'too_many_pages',
  tooLarge: 'too_large',
};

async function extractDirectory(inputDirectory?: string, outputDirectory?: string): Promise<void> {
  if (!inputDirectory || !outputDirectory)
    throw new Error('usage: npm run -s extract:pdf -- INPUT_DIRECTORY OUTPUT_DIRECTORY');
  const entries = await readdir(inputDirectory, { withFileTypes: true });
  await mkdir(outputDirectory, { recursive: true });
  const engine = createInProcessEngine();
  for (const { name } of entries.filter((entry) => !entry.isDirectory() && /\.pdf$/i.test(entry.name))) {
    const { outcome, files } = await extractPdf(engine, await readFile(join(inputDirectory, name)));
    const outputPath = join(outputDirectory, parse(name).name);
    await rm(`${outputPath}.${outcome === 'ready' ? 'outcome' : 'txt'}`, { force: true });
    if (outcome === 'ready') {
      await writeFile(
        `${outputPath}.txt`,
        `${(await readFlowParagraphs(await openReadingText(files))).join('\n\n')}\n`,
      );
    } else {
      await writeFile(`${outputPath}.outcome`, `${OUTCOME_NAMES[outcome]}\n`);
    }
  }
}

extractDirectory(process.argv[2], process.argv[3]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
