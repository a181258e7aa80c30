import sharp from 'sharp';

const drawn = (width: number, height: number, shapes: string) =>
  sharp(Buffer.from(`<svg width="${width}" height="${height}">${shapes}</svg>`));

/** A PNG with a transparent ground. */
export const crestFile = (colour = 'teal') =>
  drawn(
    400,
    400,
    `<path d="M50 30h300v180q0 120-150 180Q50 330 50 210z" fill="${colour}"/><circle cx="200" cy="180" r="80" fill="gold"/>`,
  )
    .png()
    .toBuffer();

/** A JPEG as a phone saves it: on its side, with a tag that says so, and its place. Upright, the shirt is below. */
export async function photoFile() {
  const portrait = drawn(
    800,
    800,
    '<rect width="800" height="800" fill="skyblue"/><circle cx="400" cy="330" r="170" fill="peru"/><circle cx="400" cy="850" r="320" fill="red"/>',
  );
  return sharp(await portrait.rotate(-90).png().toBuffer())
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
}
