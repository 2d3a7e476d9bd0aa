import { z } from 'zod';
import { getServices } from '../../services/Services';

/** An archive is the index's length in this many decimal digits, the index as JSON, and then each file's bytes. */
const LENGTH_DIGIT_COUNT = 10;

/** The pattern keeps an entry inside the directory that it is unpacked to. */
const indexSchema = z.array(z.object({ name: z.string().regex(/^\w[\w.]*$/), byteCount: z.int().min(0) }));

/** Joins a reading text's files into one, for a single transfer. It holds one of them in memory at a time. */
export async function packText(directory: string, archivePath: string): Promise<void> {
  const { files } = getServices();
  const index: z.infer<typeof indexSchema> = [];
  for (const name of await files.listNames(directory)) {
    index.push({ name, byteCount: (await files.getSize(`${directory}/${name}`)) ?? 0 });
  }
  const json = JSON.stringify(index);
  await files.writeFile(archivePath, String(json.length).padStart(LENGTH_DIGIT_COUNT, '0') + json);
  for (const { name, byteCount } of index) {
    await files.appendBytes(archivePath, await files.readBytes(`${directory}/${name}`, 0, byteCount));
  }
}

export async function unpackText(archivePath: string, directory: string): Promise<void> {
  const { files } = getServices();
  let offset = 0;
  const readNext = (byteCount: number): Promise<Uint8Array> => {
    offset += byteCount;
    return files.readBytes(archivePath, offset - byteCount, byteCount);
  };
  const indexLength = Number(new TextDecoder().decode(await readNext(LENGTH_DIGIT_COUNT)));
  const index = indexSchema.parse(JSON.parse(new TextDecoder().decode(await readNext(indexLength))));
  for (const { name, byteCount } of index) await files.writeFile(`${directory}/${name}`, await readNext(byteCount));
}
