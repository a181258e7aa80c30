import type Ionicons from '@expo/vector-icons/Ionicons';
import { logger } from '@floodlit/client/log';
import { useEffect } from 'react';
import { create } from 'zustand';

// Ionicons' own component throws if its font fails to download, and never asks for it again.

const FAMILY = 'ionicons';
const RETRY_MS = 3000;

const useGlyphMap = create<typeof Ionicons.glyphMap | undefined>(() => undefined);
let loading: Promise<void> | undefined;

async function loadIcons() {
  try {
    const { font, glyphMap } = (await import('@expo/vector-icons/Ionicons')).default;
    document.fonts.add(await new FontFace(FAMILY, `url("${font[FAMILY]}")`).load());
    useGlyphMap.setState(glyphMap, true);
  } catch (error) {
    logger.info('Downloading the icons', error);
    setTimeout(loadIcons, RETRY_MS);
  }
}

interface Props {
  name: keyof typeof Ionicons.glyphMap;
  size: number;
  color: string;
}

export function Glyph({ name, size, color }: Props) {
  const code = useGlyphMap((glyphs) => glyphs?.[name]);
  useEffect(() => {
    loading ??= loadIcons();
  }, []);
  return (
    <span style={{ font: `${size}px ${FAMILY}`, color, userSelect: 'none', WebkitUserSelect: 'none' }}>
      {code && String.fromCodePoint(Number(code))}
    </span>
  );
}
