import { once } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Sharp } from 'sharp';
import { invalid, Refusal } from '../../platform/http/refusal';

const MAX_MEGAPIXELS = 50;
const MAX_SECONDS = 20;

/** Enough for the largest avatar on a phone with three pixels to a point. */
const SIDE = 320;

const whole = (picture: Sharp) => picture.resize(SIDE, SIDE, { fit: 'inside', withoutEnlargement: true });

const ENCODERS = {
  photo: (picture: Sharp) => picture.resize(SIDE, SIDE, { position: 'attention' }).webp(),
  crest: (picture: Sharp) => whole(picture).webp({ quality: 90, smartSubsample: true }),
  // It goes into e-mails, and not every mail program shows WebP.
  logo: (picture: Sharp) => whole(picture).png({ palette: true }),
};

// On first use, since libvips costs memory that most days don't need.
const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // A small SVG can take any time to draw, and the other formats are rare.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((name) => `VipsForeignLoad${name}Buffer`),
  });
  return sharp;
});

// Sign-ins hash on the same few threads, and a large picture takes hundreds of megabytes.
const oneAtATime = pLimit(1);

function refuseUnreadable(): never {
  throw invalid("This file can't be read as a picture. Save it as JPEG, PNG or WebP.");
}

/** A small, upright copy of a picture, without its metadata. */
export async function encodePicture(kind: keyof typeof ENCODERS, file: Uint8Array) {
  if (file.length === 0) refuseUnreadable();
  const sharp = await loadSharp();
  // Many phones' JPEGs draw a harmless warning, on which sharp would fail by default.
  const picture = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(refuseUnreadable);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(
      413,
      'too_large',
      `This picture is too large. The limit is ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
  const { data, info } = await oneAtATime(() =>
    ENCODERS[kind](picture).timeout({ seconds: MAX_SECONDS }).toBuffer({ resolveWithObject: true }),
  ).catch(refuseUnreadable);
  return { bytes: Buffer.from(data), contentType: `image/${info.format}` };
}

export type Encoded = Awaited<ReturnType<typeof encodePicture>>;
