import sharp from 'sharp';

interface Block {
  colour: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

const filled = (width: number, height: number, background: string) =>
  ({ create: { width, height, background, channels: 4 } }) as const;

// Not drawn as SVG, because the server turns sharp's SVG reader off for the whole process.
const drawn = (size: number, ground: string, blocks: Block[]) =>
  sharp(filled(size, size, ground))
    .composite(
      blocks.map(({ colour, width, height, ...place }) => ({
        input: filled(width, height, colour),
        ...place,
      })),
    )
    .png()
    .toBuffer();

/** A PNG with a transparent ground. */
export const crestFile = (colour = 'teal') =>
  drawn(400, 'transparent', [
    { colour, left: 50, top: 30, width: 300, height: 340 },
    { colour: 'gold', left: 120, top: 100, width: 160, height: 160 },
  ]);

/** A JPEG as a phone saves it: sideways, with orientation and GPS tags. When upright, the shirt is below. */
export async function photoFile() {
  const portrait = await drawn(800, 'skyblue', [
    { colour: 'peru', left: 250, top: 160, width: 300, height: 340 },
    { colour: 'red', left: 80, top: 530, width: 640, height: 270 },
  ]);
  return sharp(await sharp(portrait).rotate(-90).toBuffer())
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
}
